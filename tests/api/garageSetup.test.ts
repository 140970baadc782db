import jsQR from 'jsqr';
import { describe, expect, it } from 'vitest';
import { RATES } from '../support/client';
import { pixelsOf, textOf } from '../support/pdf';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();

describe('a new garage', () => {
  it.each([
    ['timezone', { timezone: 'Mars/Olympus' }],
    ['helpPhone', { helpPhone: '12' }],
    ['rates.currency', { rates: { ...RATES, currency: 'ZZZ' } }],
    ['rates.taxPercent', { rates: { ...RATES, taxPercent: 8.1234 } }],
    [
      'rates.tiers',
      { rates: { ...RATES, tiers: [...RATES.tiers, ...RATES.tiers] } },
    ],
    [
      'hours.0.opens',
      { hours: [{ weekday: 1, opens: '25:00', closes: '18:00' }] },
    ],
  ])('is refused by the name of a bad %s', async (field, details) => {
    expect(
      Object.keys((await refusal(server.newGarage(details))).fields),
    ).toEqual([field]);
  });

  it('has its tiers put in order', async () => {
    const garage = await server.newGarage({
      rates: { ...RATES, tiers: RATES.tiers.toReversed() },
    });
    expect(garage.rates.tiers).toEqual(RATES.tiers);
  });

  it('has its timezone spelled properly', async () => {
    expect(
      (await server.newGarage({ timezone: 'america/new york' })).timezone,
    ).toBe('America/New_York');
  });

  it('is listed for its own operator alone', async () => {
    const [own] = await Promise.all([server.newGarage(), server.newGarage()]);
    expect(
      (await own.operator.get('/admin/garages')).items.map(garage => garage.id),
    ).toEqual([own.id]);
  });
});

describe('a garage’s team', () => {
  async function withColleague() {
    const [garage, colleague] = await Promise.all([
      server.newGarage(),
      server.newOperator(),
    ]);
    await garage.operator.post(`/admin/garages/${garage.id}/operators`, {
      email: colleague.email.toUpperCase(),
    });
    return { garage, colleague };
  }

  it('lets an added operator in', async () => {
    const { garage, colleague } = await withColleague();
    expect((await colleague.get(`/admin/garages/${garage.id}`)).id).toBe(
      garage.id,
    );
  });

  it('shuts a removed operator out', async () => {
    const { garage, colleague } = await withColleague();
    await garage.operator.delete(
      `/admin/garages/${garage.id}/operators/${colleague.id}`,
    );
    expect(
      await refusalCode(colleague.get(`/admin/garages/${garage.id}`)),
    ).toBe('not_found');
  });

  it('takes no driver', async () => {
    const [garage, { email }] = await Promise.all([
      server.newGarage(),
      server.newUser(),
    ]);
    const { fields } = await refusal(
      garage.operator.post(`/admin/garages/${garage.id}/operators`, { email }),
    );
    expect(fields).toEqual({ email: 'No operator has that email' });
  });

  it('keeps its last operator', async () => {
    const { id, operator } = await server.newGarage();
    expect(
      await refusalCode(
        operator.delete(`/admin/garages/${id}/operators/${operator.id}`),
      ),
    ).toBe('last_operator');
  });
});

describe('a gate', () => {
  it('cannot use another garage’s relay', async () => {
    const [own, other] = await Promise.all([
      server.newGarage(),
      server.newGarage(),
    ]);
    const { fields } = await refusal(
      server.newGate(own, 'exit', { controllerId: other.exit.controllerId }),
    );
    expect(fields).toEqual({
      controllerId: 'Another garage already uses this relay',
    });
  });

  it('is shown without its secret', async () => {
    const garage = await server.newGarage();
    const { items } = await garage.operator.get(
      `/admin/garages/${garage.id}/gates`,
    );
    expect(Object.keys(items[0]).sort().join(' ')).toBe(
      'active controllerId direction garageId hasVehicleSensor id name online payload',
    );
  });

  it('counts as offline while its relay is', async () => {
    const garage = await server.newGarage();
    await garage.exit.set({ mode: 'silent' });
    expect(
      (await garage.operator.get(`/admin/garages/${garage.id}`)).counts
        .offlineGates,
    ).toBe(1);
  });
});

describe('a gate’s sign', () => {
  const signOf = (garage, gate) =>
    garage.operator.get(`/admin/gates/${gate.id}/sign.pdf`);

  it('has a code that lets a driver in', async () => {
    const [garage, driver] = await Promise.all([
      server.newGarage({ name: '长'.repeat(100) }),
      server.newDriver(),
    ]);
    const { data, width, height } = await pixelsOf(
      await signOf(garage, garage.entry),
    );
    const { session } = await driver.enter({
      entry: { payload: jsQR(data, width, height).data },
    });
    expect(session.status).toBe('active');
  });

  it('names the direction, the garage and the help number', async () => {
    const garage = await server.newGarage();
    expect(await textOf(await signOf(garage, garage.exit))).toMatch(
      /EXIT\nHarbor Deck\n.*\+1 312 555 0142/s,
    );
  });
});
