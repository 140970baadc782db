import { describe, expect, it } from 'vitest';
import { openingAt, tariffAt } from '../schedule';

const timezone = 'America/Chicago';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const rows = (weekdays, opens, closes) =>
  weekdays.map(weekday => ({ weekday, opens, closes, is24h: false }));

// The week of Sunday 10 January 2027, in Chicago.
const DATES = {
  Sunday: 10,
  Monday: 11,
  Tuesday: 12,
  Wednesday: 13,
  Saturday: 16,
};
const at = (day, time) => new Date(`2027-01-${DATES[day]}T${time}:00-06:00`);

describe('opening hours', () => {
  const overnight = [
    ...rows([1, 2, 3, 4, 5, 6], '07:00', '01:30'),
    ...rows([0], '08:00', '00:30'),
  ];
  const split = [
    ...rows([2], '00:00', '02:00'),
    ...rows([2], '14:30', '24:00'),
  ];

  it.each([
    ['Sunday', '01:00', true, overnight],
    ['Monday', '01:00', false, overnight],
    ['Tuesday', '01:00', true, split],
    ['Tuesday', '02:00', false, split],
    ['Tuesday', '10:00', false, split],
    ['Tuesday', '14:30', true, split],
    ['Wednesday', '00:00', false, split],
    ['Tuesday', '05:59', true, rows([1], '06:00', '06:00')],
  ])('on %s at %s give open: %s', (day, time, openNow, hours) => {
    expect(openingAt({ hours, timezone }, at(day, time)).openNow).toBe(openNow);
  });

  it('do not close at a midnight that the next day carries on from', () => {
    const hours = [
      ...rows([1], '18:00', '24:00'),
      ...rows([2], '00:00', '02:00'),
    ];
    expect(openingAt({ hours, timezone }, at('Monday', '23:30')).closesAt).toBe(
      at('Tuesday', '02:00').toISOString(),
    );
  });

  it('never close when every day is 24 h', () => {
    const hours = EVERY_DAY.map(weekday => ({
      weekday,
      opens: '09:00',
      closes: '10:00',
      is24h: true,
    }));
    expect(
      openingAt({ hours, timezone }, at('Saturday', '23:59')),
    ).toMatchObject({ openNow: true, closesAt: null });
  });

  it('give the next opening, even a week away', () => {
    expect(
      openingAt(
        { hours: rows([1], '08:00', '09:00'), timezone },
        at('Monday', '10:00'),
      ).opensAt,
    ).toBe('2027-01-18T14:00:00.000Z');
  });

  it('close by the wall clock on the night that it jumps', () => {
    const hours = rows([6], '20:00', '04:00');
    expect(
      openingAt({ hours, timezone }, new Date('2027-03-14T05:00:00Z')).closesAt,
    ).toBe('2027-03-14T09:00:00.000Z');
  });

  it.each([
    ['Asia/Kathmandu', 345],
    ['America/St_Johns', -210],
    ['UTC', 0],
  ])('in %s carry an offset of %i minutes', (zone, minutes) => {
    expect(
      openingAt({ hours: [], timezone: zone }, at('Monday', '12:00'))
        .utcOffsetMinutes,
    ).toBe(minutes);
  });
});

describe('a special for Monday evenings', () => {
  const specials = [
    {
      name: 'Evening',
      weekdays: [1],
      enterFrom: '15:00',
      enterUntil: '03:00',
      leaveBy: '03:00',
      priceCents: 300,
    },
  ];
  const earnedAt = instant =>
    tariffAt({ rates: { specials }, timezone }, instant).specials;

  it.each([
    ['Monday', '15:00'],
    ['Tuesday', '02:59'],
  ])('is earned on %s at %s, until the next 03:00', (day, time) => {
    expect(earnedAt(at(day, time))).toEqual([
      {
        name: 'Evening',
        priceCents: 300,
        leaveBy: at('Tuesday', '03:00').toISOString(),
      },
    ]);
  });

  it.each([
    ['Monday', '02:00'],
    ['Monday', '14:59'],
    ['Tuesday', '03:00'],
    ['Tuesday', '16:00'],
  ])('is not earned on %s at %s', (day, time) => {
    expect(earnedAt(at(day, time))).toEqual([]);
  });
});
