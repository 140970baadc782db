import { toTypedWeek, weekSchema } from '../week';

test('split, overnight, all-day and closed days come out of the form as they went in', () => {
  const hours = [
    { weekday: 1, opens: '07:00', closes: '12:00', is24h: false },
    { weekday: 1, opens: '18:00', closes: '02:00', is24h: false },
    { weekday: 6, opens: '00:00', closes: '24:00', is24h: true },
  ];
  expect(weekSchema.parse(toTypedWeek(hours))).toEqual(hours);
});

test('a half-typed time on a closed day does not block saving', () => {
  expect(
    weekSchema.parse({
      days: [{ kind: 'closed', intervals: [{ opens: '7', closes: '' }] }],
    }),
  ).toEqual([]);
});
