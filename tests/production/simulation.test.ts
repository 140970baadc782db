import { beforeAll, expect, it } from 'vitest';
import { findBreaches } from '../../dev/simulation/invariants';
import { simulate } from '../../dev/simulation/simulate';

const STAYS = 160;
let result;

beforeAll(async () => {
  result = await simulate({ seed: 1, stays: STAYS, garages: 2 });
}, 300_000);

it('keeps every invariant', () => {
  expect(findBreaches(result.evidence)).toEqual({});
});

it('runs every stay', () => {
  expect(result.evidence.diaries).toHaveLength(STAYS);
});

it.each([
  'driver: double tap',
  'driver: retries on two cards at once',
  'charge: decline',
  'charge: lose_reply',
  'gate: silent',
  'gate: fail',
  'gate: late',
  'server killed',
  'database connections dropped',
])('meets the fault "%s"', fault => {
  expect(result.faults[fault]).toBeGreaterThan(0);
});
