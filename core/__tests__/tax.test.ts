import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyTax } from '../tax';

it.each([
  [900, 10, 90],
  [105, 10, 11],
  [104, 10, 10],
  [400, 18.375, 74],
  [1000, 1.15, 12],
])(
  'adds to %i at %d percent a tax of %i, rounded half up',
  (price, taxPercent, taxCents) => {
    expect(applyTax(price, { taxPercent, taxIncluded: false })).toEqual({
      subtotalCents: price,
      taxCents,
      totalCents: price + taxCents,
    });
  },
);

it('takes included tax out of the price', () => {
  expect(applyTax(2200, { taxPercent: 18.375, taxIncluded: true })).toEqual({
    subtotalCents: 1859,
    taxCents: 341,
    totalCents: 2200,
  });
});

it('always gives a subtotal and a tax that add up to the total', () => {
  const property = fc.property(
    fc.nat(),
    fc.nat(100_000),
    fc.boolean(),
    (price, thousandths, taxIncluded) => {
      const totals = applyTax(price, {
        taxPercent: thousandths / 1000,
        taxIncluded,
      });
      expect(totals.subtotalCents + totals.taxCents).toBe(totals.totalCents);
    },
  );
  fc.assert(property, { seed: 1 });
});
