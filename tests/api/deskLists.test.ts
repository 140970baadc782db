import { describe, expect, it } from 'vitest';
import { refusal, useServer } from '../support/useServer';

const server = useServer();
const list = async (garage, query) =>
  (await garage.operator.get(`/admin/garages/${garage.id}/sessions?${query}`))
    .items;
const attentionAt = async garage =>
  (await list(garage, 'view=attention')).map(stay => stay.attention);

describe('who is parked', () => {
  it('lists a car that is inside', async () => {
    const { garage } = await server.parked();
    expect(await list(garage, 'view=parked')).toMatchObject([
      { plate: 'ABC123', driverName: 'Dana Driver', attention: null },
    ]);
  });

  it('drops a car that has left', async () => {
    const { garage } = await server.finished();
    expect(await list(garage, 'view=parked')).toEqual([]);
  });

  it.each([
    ['01-l', 1],
    ['o i', 1],
    ['%', 0],
    ['XY', 0],
  ])('matches the plate BOIL42 to %j %i times', async (typed, count) => {
    const { garage } = await server.parked({
      driver: { vehicle: { plate: 'BOIL42' } },
    });
    expect(
      await list(garage, `plate=${encodeURIComponent(typed)}`),
    ).toHaveLength(count);
  });
});

it('finds a past stay by its whole plate', async () => {
  const { garage, session } = await server.finished();
  expect(await list(garage, 'view=past&plate=abc-i23')).toMatchObject([
    { id: session.id },
  ]);
});

describe('needs attention', () => {
  it.each([
    ['decline', 'declined'],
    ['timeout', 'payment_unknown'],
  ])('flags a payment that met %s as %s', async (mode, attention) => {
    const { garage, driver } = await server.parked();
    await server.setPayments(mode);
    await refusal(driver.exit(garage));
    await expect.poll(() => attentionAt(garage)).toEqual([attention]);
  });

  it.each([
    [14, []],
    [15, ['paid_not_left']],
  ])(
    '%i minutes after a car paid and stayed, flags %j',
    async (minutes, flags) => {
      const { garage, driver } = await server.parked();
      await garage.exit.set({ mode: 'fail' });
      await refusal(driver.exit(garage));
      await server.advance(minutes);
      expect(await attentionAt(garage)).toEqual(flags);
    },
  );

  it('flags an unanswered entry', async () => {
    const [garage, driver] = await Promise.all([
      server.newGarage(),
      server.newDriver(),
    ]);
    await garage.entry.set({ mode: 'silent' });
    await refusal(driver.enter(garage));
    expect(await attentionAt(garage)).toEqual(['entry_unanswered']);
  });

  it('flags a stay of more than three days', async () => {
    const { garage } = await server.parked();
    await server.advance(3 * 1440);
    expect(await attentionAt(garage)).toEqual(['long_stay']);
  });
});
