export interface GateCode {
  garageName: string;
  gateName: string;
  controllerId: string;
  payload: string;
}
