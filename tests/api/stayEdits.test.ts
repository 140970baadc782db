import { expect, it, vi } from 'vitest';
import { newCommand } from '../../server/parking/commands';
import { editStay } from '../../server/parking/editStay';
import { getStay } from '../../server/parking/stays';
import { SECOND_CARD } from '../support/client';
import { holdNextCall } from '../support/hold';
import { refusalCode, useServer } from '../support/useServer';

const server = useServer();

/** A parked car, and its stay as a request would have just read it. */
async function readStay() {
  const { db } = server.context;
  const parked = await server.parked();
  return { ...parked, db, stay: await getStay(db, parked.session.id) };
}

it('decides once when nothing has touched the stay', async () => {
  const { db, stay } = await readStay();
  const decide = vi.fn();
  await editStay(db, stay, decide);
  expect(decide).toHaveBeenCalledOnce();
});

it('gives the stay exactly as it was saved', async () => {
  const { db, stay } = await readStay();
  const edited = await editStay(db, stay, edit =>
    edit.change({ amountCents: 5, priceHeldAt: new Date() }),
  );
  expect(edited).toEqual(await getStay(db, stay.id));
});

it('loses none of twenty edits that start from one reading', async () => {
  const { db, stay } = await readStay();
  const addOne = () =>
    editStay(db, stay, edit =>
      edit.change({ amountCents: (edit.stay.amountCents ?? 0) + 1 }),
    );
  await Promise.all(Array.from({ length: 20 }, addOne));
  expect((await getStay(db, stay.id)).amountCents).toBe(20);
});

it('keeps no row from a decision that was out of date', async () => {
  const { db, stay, garage, driver } = await readStay();
  await driver.preview(garage.exit);
  const saved = await editStay(db, stay, edit => {
    const at = { gate: garage.exit, garage };
    const { command, record } = newCommand(at, stay.id, new Date());
    edit.include(record);
    return command;
  });
  const commands = db.selectFrom('gateCommands').select('id');
  expect(await commands.where('gateId', '=', garage.exit.id).execute()).toEqual(
    [{ id: saved.id }],
  );
});

it('decides again when a card was removed meanwhile', async () => {
  const { db, stay, driver } = await readStay();
  await driver.addCard(SECOND_CARD);
  await driver.delete(`/payment-methods/${driver.card.id}`);
  const decide = vi.fn();
  await editStay(db, stay, decide);
  expect(decide).toHaveBeenCalledTimes(2);
});

it('refuses an exit whose stay was waived while the sensor was being read', async () => {
  const { garage, driver, session } = await server.parked({
    garage: { hasVehicleSensor: true },
  });
  const sensor = holdNextCall(server.gates, 'readLane');
  const exit = refusalCode(driver.exit(garage));
  await sensor.reached();
  await garage.operator.post(`/admin/sessions/${session.id}/end`, {
    resolution: 'waive',
    reason: 'Testing',
  });
  sensor.release();
  expect(await exit).toBe('no_session');
});

it('lets a car out whose charge was settled while the sensor was being read', async () => {
  const { garage, driver } = await server.parked({
    garage: { hasVehicleSensor: true },
  });
  await server.setPayments('lose_reply');
  await refusalCode(driver.exit(garage));
  await server.setPayments('approve');

  const sensor = holdNextCall(server.gates, 'readLane');
  const exit = driver.exit(garage);
  await sensor.reached();
  await server.runJob('settle-payments');
  sensor.release();
  expect((await exit).session.leftAt).not.toBeNull();
});
