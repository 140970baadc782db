import type { ReactElement } from 'react';
import { PAYMENT_MODES, type PaymentMode } from '../../standIns/modes';
import { type Conditions, readCondition } from '../conditions';
import { PLACES } from '../places';
import { steer, useDevState } from './devApi';
import { GateControls } from './GateControls';
import { Select } from './Select';

const CLOCK_STEPS = [10, 95, 1440];
const PERMISSION_STATES = ['granted', 'askable', 'blocked'];
const CONDITIONS: [name: keyof Conditions, label: string, options: string[]][] =
  [
    ['network', 'Network', ['up', 'down']],
    ['position', 'Position', Object.keys(PLACES)],
    ['location', 'Location permission', PERMISSION_STATES],
    ['camera', 'Camera permission', PERMISSION_STATES],
  ];

function restartApp(): void {
  frames[0]?.location.reload();
}

function changeCondition(name: keyof Conditions, value: string): void {
  localStorage.setItem(name, value);
  if (name !== 'network') {
    restartApp();
  }
}

async function advanceClock(advanceMinutes: number): Promise<void> {
  const reply = await steer('POST', 'clock', { advanceMinutes });
  // The phone takes any change to storage as a cue to check with the server, and so learns the new time.
  localStorage.setItem('clock', await reply.text());
}

export function Controls(): ReactElement {
  const payments = useDevState<{ mode: PaymentMode; charges: object[] }>(
    'payments',
  );
  const mail = useDevState<{
    items: { to: string; subject: string; text: string }[];
  }>('mail');

  return (
    <>
      <GateControls />
      <fieldset>
        <legend>Server</legend>
        {payments && (
          <Select
            label={`Payments (${payments.charges.length} taken)`}
            options={PAYMENT_MODES}
            initial={payments.mode}
            onChange={mode => steer('PUT', 'payments', { mode })}
          />
        )}
        {CLOCK_STEPS.map(minutes => (
          <button key={minutes} onClick={() => advanceClock(minutes)}>
            Move the clock on {minutes} min
          </button>
        ))}
        <button onClick={() => steer('POST', 'jobs/expire-rentals', {})}>
          Run the rental job
        </button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {CONDITIONS.map(([name, label, options]) => (
          <Select
            key={name}
            label={label}
            options={options}
            initial={readCondition(name)}
            onChange={value => changeCondition(name, value)}
          />
        ))}
        <button onClick={restartApp}>Restart the app</button>
      </fieldset>
      <fieldset>
        <legend>Mailbox</legend>
        {mail?.items.length === 0 && 'No mail yet'}
        {mail?.items.map(({ to, subject, text }, index) => (
          <details key={mail.items.length - index} open={index === 0}>
            <summary>
              {to}: {subject}
            </summary>
            <pre>{text}</pre>
          </details>
        ))}
      </fieldset>
    </>
  );
}
