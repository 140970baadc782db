export interface OpenCommand {
  commandId: string;
  controllerId: string;
}

/** `failed` means that the arm did not lift. After `silent`, nobody knows. */
export type GateAnswer = 'acked' | 'failed' | 'silent';

/** The link to the barriers. No call rejects, and each answers at the latest when its signal aborts. */
export interface GateController {
  /** Lifts the arm now or never: a command is not queued, repeated, or sent after the signal aborts. */
  open(command: OpenCommand, signal: AbortSignal): Promise<GateAnswer>;

  readLane(
    controllerId: string,
    signal: AbortSignal,
  ): Promise<'occupied' | 'empty' | 'unknown'>;

  isOnline(controllerId: string): boolean;

  /** Reports acknowledgements that no `open` call here is waiting for: late ones, and those to another server's commands. */
  onUnawaitedAck(listener: (command: OpenCommand) => void): void;
}
