import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '@/locales';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock(
  '@/components/Sheet',
  () =>
    ({ children }) =>
      children,
);

beforeEach(() => jest.clearAllMocks());

function renderPicker(Picker, mode, value) {
  const props = { mode, value, title: 'Start', onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<Picker {...props} />);
  return props;
}

const getAndroidOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

describe('on Android', () => {
  test("the dialog shows the wall-clock time, not the device's", () => {
    renderPicker(AndroidDateTimePicker, 'time', '07:30');

    expect(getAndroidOptions()).toMatchObject({
      timeZoneName: 'GMT',
      value: new Date('2000-01-01T07:30:00Z'),
    });
  });

  test('a picked date is reported as wall-clock text', () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker, 'date', '2027-01-11');

    getAndroidOptions().onValueChange({}, new Date('2027-01-08T00:00:00Z'));

    expect(onConfirm).toHaveBeenCalledWith('2027-01-08');
  });

  test('dismissing the dialog cancels', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker, 'time', '07:30');

    getAndroidOptions().onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  test('a render with new callbacks does not reset the dialog', () => {
    const props = renderPicker(AndroidDateTimePicker, 'time', '07:30');

    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

test('on iOS the last position of the wheel is reported on Done', () => {
  const { onConfirm } = renderPicker(IosDateTimePicker, 'time', '07:30');

  act(() => NativePicker.mock.lastCall[0].onValueChange({}, new Date('2000-01-01T16:05:00Z')));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['16:05']]);
});
