import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateRoute } from '../estimate';

const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('measures a degree of latitude as 111 km, marked as an estimate', () => {
  expect(
    estimateRoute({ lat: 41, lon: -87 }, { lat: 42, lon: -87 }),
  ).toMatchObject({ meters: 111_195, estimated: true });
});

test('takes the short way across the date line', () => {
  const route = estimateRoute({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });
  expect(route.meters).toBe(111_195);
});

test('gives a distance and a time above zero for any two places, or the same one twice', () => {
  const here = { lat: 1, lon: 2 };
  fc.assert(
    fc.property(position, position, (from, to) => {
      const { meters, seconds } = estimateRoute(from, to);
      expect(Math.min(meters, seconds)).toBeGreaterThan(0);
    }),
    { seed: 1, examples: [[here, here]] },
  );
});
