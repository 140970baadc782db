import { aborted } from 'node:util';
import type {
  GateAnswer,
  GateController,
  OpenCommand,
} from '../../server/gates/GateController';
import type { GateMode } from './modes';

interface Barrier {
  mode: GateMode;
  vehiclePresent: boolean;
  openings: number;
}

export class FakeGates implements GateController {
  private readonly barriers = new Map<string, Barrier>();
  private reportLateAck?: (command: OpenCommand) => void;

  constructor(private readonly lateAfterMs: number) {}

  barrier(controllerId: string): Barrier {
    const barrier = this.barriers.get(controllerId) ?? {
      mode: 'ack',
      vehiclePresent: true,
      openings: 0,
    };
    this.barriers.set(controllerId, barrier);
    return barrier;
  }

  async open(command: OpenCommand, signal: AbortSignal): Promise<GateAnswer> {
    const barrier = this.barrier(command.controllerId);
    if (barrier.mode === 'ack') {
      barrier.openings++;
      return 'acked';
    }
    if (barrier.mode === 'fail') {
      return 'failed';
    }
    if (barrier.mode === 'late') {
      setTimeout(() => {
        barrier.openings++;
        this.reportLateAck?.(command);
      }, this.lateAfterMs).unref();
    }
    await aborted(signal, this);
    return 'silent';
  }

  async readLane(controllerId: string): ReturnType<GateController['readLane']> {
    const { mode, vehiclePresent } = this.barrier(controllerId);
    if (mode === 'silent') {
      return 'unknown';
    }
    return vehiclePresent ? 'occupied' : 'empty';
  }

  isOnline(controllerId: string): boolean {
    return this.barrier(controllerId).mode !== 'silent';
  }

  onUnawaitedAck(listener: (command: OpenCommand) => void): void {
    this.reportLateAck = listener;
  }
}
