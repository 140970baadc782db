import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { DateTimeDialogs } from '../DateTimeDialogs';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const open = jest.mocked(DateTimePickerAndroid.open);
const mondayNoon = new Date('2030-01-07T12:00');
const fridayNoon = new Date('2030-01-11T12:00');
const props = {
  mode: 'datetime',
  title: 'Rental ends',
  value: mondayNoon,
  onPick: jest.fn(),
  onCancel: jest.fn(),
} as const;

function choose(date: Date) {
  act(() => open.mock.lastCall[0].onValueChange({}, date));
}

beforeEach(() => jest.clearAllMocks());

test('asks for a time on the day that was chosen', () => {
  render(<DateTimeDialogs {...props} />);

  choose(fridayNoon);

  expect(open.mock.lastCall).toMatchObject([
    { mode: 'time', value: fridayNoon },
  ]);
});

test('reports one value, once both dialogs are answered', () => {
  const fridayEvening = new Date('2030-01-11T18:30');
  render(<DateTimeDialogs {...props} />);

  choose(fridayNoon);
  choose(fridayEvening);

  expect(props.onPick.mock.calls).toEqual([[fridayEvening]]);
});

test('never reports a time before the minimum', () => {
  render(<DateTimeDialogs {...props} minimum={mondayNoon} />);

  choose(mondayNoon);
  choose(new Date('2030-01-07T08:00'));

  expect(props.onPick).toHaveBeenCalledWith(mondayNoon);
});

test('leaves an open dialog alone when the screen renders again', () => {
  const { rerender } = render(<DateTimeDialogs {...props} />);

  rerender(
    <DateTimeDialogs {...props} value={fridayNoon} onPick={jest.fn()} />,
  );

  expect(open).toHaveBeenCalledTimes(1);
});
