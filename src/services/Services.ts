import type { Device } from '../device/Device';
import type { TokenKeeper } from './TokenKeeper';

/** What every thunk and query is handed. */
export interface Services {
  device: Device;
  apiUrl: string;
  tokens: TokenKeeper;
}
