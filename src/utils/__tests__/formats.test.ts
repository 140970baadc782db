import { typedHeight } from '@liftlane/core/typed';
import { regionalFormats } from '../regionalFormats';
import { formatElapsed, formatWeekdays } from '../times';

test.each([
  ['US', 2414, '1.5 mi'],
  ['DE', 2414, '2.4 km'],
  ['DE', 24_600, '25 km'],
  ['US', 3, '0.1 mi'],
])('in %s, %d metres read "%s"', (country, meters, text) => {
  expect(regionalFormats(country).distance(meters)).toBe(text);
});

test.each(['6 ft 0 in', '6 ft 10 in', '7 ft 1 in'])(
  'a height typed as %s is shown so',
  text => {
    expect(regionalFormats('US').height(typedHeight.parse(text))).toBe(text);
  },
);

test('a time is shown as the garage’s clocks show it', () => {
  expect(regionalFormats('DE').dayAndTime('2027-01-08T03:30:00Z', -360)).toBe(
    'Jan\u00a07, 21:30',
  );
});

test.each([
  [7000, '0:00:07'],
  [5_700_000, '1:35:00'],
  [180_061_000, '50:01:01'],
])('%d ms on the timer read %s', (milliseconds, text) => {
  expect(formatElapsed(milliseconds)).toBe(text);
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 6], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('the weekdays %j read "%s"', (weekdays, text) => {
  expect(formatWeekdays(weekdays)).toBe(text);
});
