import type { Context } from '../context';
import type { GateRow } from '../garages/tables';
import { ApiError } from '../http/ApiError';

/** Stops a photo of the code from opening the gate from afar. A sensor that does not answer blocks nobody. */
export async function requireVehicleInLane(
  { gates, timeouts }: Context,
  gate: GateRow,
): Promise<void> {
  if (!gate.hasVehicleSensor) {
    return;
  }
  const lane = await gates.readLane(
    gate.controllerId,
    AbortSignal.timeout(timeouts.sensorMs),
  );
  if (lane === 'empty') {
    throw new ApiError('lane_empty');
  }
}
