import { fillTiers } from '../fillTiers';
import { toTypedRates, typedRatesSchema } from '../typedRates';

const tier = (upToMinutes, priceCents) => ({ upToMinutes, priceCents });
const rates = {
  currency: 'USD',
  tiers: [
    tier(90, 0),
    tier(150, 175),
    tier(1500, 120_000),
    tier(43_200, 240_000),
  ],
  dailyMaxCents: 1599,
  taxPercent: 18.375,
  taxIncluded: false,
  specials: [
    {
      name: 'Evening',
      weekdays: [5, 6],
      enterFrom: '17:00',
      enterUntil: '24:00',
      leaveBy: '06:00',
      priceCents: 600,
    },
  ],
};

test.each(['USD', 'JPY', 'KWD'])(
  'a %s card comes out of the form as it went in',
  currency => {
    const card = { ...rates, currency };
    expect(typedRatesSchema.parse(toTypedRates(card))).toEqual(card);
  },
);

test('an ambiguous price is refused at its own field', () => {
  const typed = {
    ...toTypedRates(rates),
    tiers: [{ upToMinutes: '1 h', priceCents: '1,200' }],
  };
  expect(typedRatesSchema.safeParse(typed).error.issues).toMatchObject([
    { path: ['tiers', 0, 'priceCents'] },
  ]);
});

test('filling stops where the daily maximum takes over', () => {
  expect(fillTiers([tier(60, 200)], tier(20, 50), 350)).toEqual([
    tier(60, 200),
    tier(80, 250),
    tier(100, 300),
  ]);
});

test('filling stops at the end of the day, and keeps longer tiers', () => {
  expect(fillTiers([tier(10_080, 9000)], tier(1000, 100), 5000)).toEqual([
    tier(1000, 100),
    tier(1440, 200),
    tier(10_080, 9000),
  ]);
});
