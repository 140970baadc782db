import { expect, it } from 'vitest';
import { instantOf, utcOffsetAt } from '../timezone';

it.each([
  ['America/Chicago', '2027-01-12T07:00', '2027-01-12T13:00'],
  ['Asia/Kathmandu', '2027-01-12T07:00', '2027-01-12T01:15'],
  ['America/Chicago', '2027-03-14T01:59', '2027-03-14T07:59'],
  ['America/Chicago', '2027-03-14T03:00', '2027-03-14T08:00'],
  ['Europe/Berlin', '2027-10-31T03:00', '2027-10-31T02:00'],
  ['Pacific/Auckland', '2027-09-26T03:00', '2027-09-25T14:00'],
])('clocks in %s show %s at %s UTC', (zone, wall, utc) => {
  expect(instantOf(Date.parse(`${wall}Z`), zone)).toEqual(new Date(`${utc}Z`));
});

it('reads a time that the clocks skip as if they had not changed yet', () => {
  expect(instantOf(Date.parse('2027-03-14T02:30Z'), 'America/Chicago')).toEqual(
    new Date('2027-03-14T08:30Z'),
  );
});

it('takes the first of a time that the clocks show twice', () => {
  expect(instantOf(Date.parse('2027-11-07T01:30Z'), 'America/Chicago')).toEqual(
    new Date('2027-11-07T06:30Z'),
  );
});

it.each([
  ['America/Chicago', '2027-03-14T08:00Z', -360, -300],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z', 630, 660],
  ['Asia/Jerusalem', '2027-03-26T00:00Z', 120, 180],
])('the offset in %s changes at exactly %s', (zone, utc, before, after) => {
  const change = Date.parse(utc);
  expect([utcOffsetAt(change - 1, zone), utcOffsetAt(change, zone)]).toEqual([
    before,
    after,
  ]);
});
