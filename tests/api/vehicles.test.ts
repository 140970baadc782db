import { describe, expect, it } from 'vitest';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
const platesOf = async driver =>
  (await driver.get('/vehicles')).items.map(vehicle => vehicle.plate);
const rental = async (minutes, autoDelete = true) => ({
  plate: 'RENT1',
  isRental: true,
  autoDelete,
  rentalEndsAt: await server.timeIn(minutes),
});

describe('a vehicle', () => {
  it('has its plate stored as letters and digits', async () => {
    const driver = await server.newDriver({ vehicle: { plate: ' ab-12.3 ' } });
    expect(driver.vehicle.plate).toBe('AB123');
  });

  it('keeps the fields that a change leaves out', async () => {
    const driver = await server.newDriver({
      vehicle: { make: 'Kia', ...(await rental(60)) },
    });
    expect(
      await driver.patch(`/vehicles/${driver.vehicle.id}`, { colour: 'Red' }),
    ).toEqual({ ...driver.vehicle, colour: 'Red' });
  });

  it('is listed first once it has been used', async () => {
    const { driver } = await server.finished();
    await driver.post('/vehicles', { plate: 'NEW1', region: 'IL' });
    expect(await platesOf(driver)).toEqual(['ABC123', 'NEW1']);
  });

  it('cannot be deleted during its stay', async () => {
    const { driver } = await server.parked();
    expect(
      await refusalCode(driver.delete(`/vehicles/${driver.vehicle.id}`)),
    ).toBe('session_open');
  });

  it('closes its unanswered entry when deleted', async () => {
    const [garage, driver] = [
      await server.newGarage(),
      await server.newDriver(),
    ];
    await garage.entry.set({ mode: 'fail' });
    await refusal(driver.enter(garage));
    await driver.delete(`/vehicles/${driver.vehicle.id}`);
    expect(await driver.activeSession()).toBeNull();
  });
});

describe('a rental', () => {
  it('must end in the future', async () => {
    const { fields } = await refusal(
      server.newDriver({ vehicle: await rental(-1) }),
    );
    expect(fields).toEqual({
      rentalEndsAt: 'The rental must end in the future',
    });
  });

  it('can be edited after its end has passed', async () => {
    const terms = await rental(1, false);
    const driver = await server.newDriver({ vehicle: terms });
    await server.advance(2);
    expect(
      (
        await driver.patch(`/vehicles/${driver.vehicle.id}`, {
          ...terms,
          colour: 'Red',
        })
      ).colour,
    ).toBe('Red');
  });

  it.each([
    ['goes after its end', 1, true, []],
    ['stays until its end', 60, true, ['RENT1']],
    ['stays without auto-delete', 1, false, ['RENT1']],
  ])('%s', async (_title, minutes, autoDelete, plates) => {
    const driver = await server.newDriver({
      vehicle: await rental(minutes, autoDelete),
    });
    await server.advance(2);
    await server.runJob('expire-rentals');
    expect(await platesOf(driver)).toEqual(plates);
  });

  it('is skipped while it is parked', async () => {
    const { driver } = await server.parked({
      driver: { vehicle: await rental(10) },
    });
    await server.runJob('expire-rentals');
    expect(await platesOf(driver)).toEqual(['RENT1']);
  });

  it('goes when the stay that kept it ends', async () => {
    const { driver, garage } = await server.parked({
      driver: { vehicle: await rental(10) },
    });
    await server.runJob('expire-rentals');
    await driver.exit(garage);
    expect(await platesOf(driver)).toEqual([]);
  });

  it('stays if it was extended during the stay', async () => {
    const { driver, garage } = await server.parked({
      driver: { vehicle: await rental(10) },
    });
    await server.runJob('expire-rentals');
    await driver.patch(`/vehicles/${driver.vehicle.id}`, await rental(600));
    await driver.exit(garage);
    expect(await platesOf(driver)).toEqual(['RENT1']);
  });
});
