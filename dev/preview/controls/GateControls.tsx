import { type ReactElement, useState } from 'react';
import type { GateCode } from '../../standIns/gateCode';
import { GATE_MODES, type GateMode } from '../../standIns/modes';
import { openCameraChannel } from '../conditions';
import { steer, useDevState } from './devApi';
import { Select } from './Select';

const camera = openCameraChannel();

export function GateControls(): ReactElement {
  const gates = useDevState<{ items: GateCode[] }>('gates')?.items ?? [];
  const garageNames = [...new Set(gates.map(gate => gate.garageName))];
  const [chosenName = garageNames[0], setChosenName] = useState<string>();

  return (
    <fieldset>
      <legend>Gates (open the Scan tab first)</legend>
      <Select
        label="Garage"
        options={garageNames}
        initial=""
        onChange={setChosenName}
      />
      {gates
        .filter(gate => gate.garageName === chosenName)
        .map(gate => (
          <Barrier key={gate.payload} {...gate} />
        ))}
      <button onClick={() => camera.postMessage(`${gates[0]?.payload}x`)}>
        Show a forged code
      </button>
    </fieldset>
  );
}

function Barrier({ gateName, controllerId, payload }: GateCode): ReactElement {
  const path = `gates/${controllerId}`;
  const barrier = useDevState<{
    mode: GateMode;
    vehiclePresent: boolean;
    openings: number;
  }>(path);
  return (
    <>
      <button onClick={() => camera.postMessage(payload)}>
        Show the code of {gateName}
      </button>
      {barrier && (
        <>
          <Select
            label={`Answer (opened ${barrier.openings}×)`}
            options={GATE_MODES}
            initial={barrier.mode}
            onChange={mode => steer('PUT', path, { mode })}
          />
          <Select
            label="Lane"
            options={['occupied', 'empty']}
            initial={barrier.vehiclePresent ? 'occupied' : 'empty'}
            onChange={lane =>
              steer('PUT', path, { vehiclePresent: lane === 'occupied' })
            }
          />
        </>
      )}
    </>
  );
}
