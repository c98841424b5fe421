import { act, render, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { ServicesContext } from '@/hooks/useServices';

import MeetingPointField from './MeetingPointField';

function renderField(value = null) {
  const phone = createTestPhone();
  const onChange = jest.fn();
  render(
    <ServicesContext value={phone.services}>
      <MeetingPointField value={value} onChange={onChange} />
    </ServicesContext>,
  );
  return { location: phone.adapters.location, onChange };
}

test('the field does not ask for the location before a tap', async () => {
  const { location } = renderField();

  await act(async () => {});

  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('the first accurate fix becomes the meeting point', async () => {
  const { location, onChange } = renderField();
  await pressButton('Use current position');

  await act(async () => location.emitFix({ lat: 50, accuracyM: 900 }));
  await act(async () => location.emitFix({ lat: 51, accuracyM: 8 }));
  await act(async () => location.emitFix({ lat: 52, accuracyM: 5 }));

  expect(onChange.mock.calls).toEqual([[{ lat: 51, lng: 9 }]]);
});

test('a denial points to the map', async () => {
  const { location } = renderField();
  location.getAccess.mockResolvedValue('denied');

  await pressButton('Use current position');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  expect(screen.getByText('You can still pick the point on the map.')).toBeOnTheScreen();
});

test('the meeting point can be removed', async () => {
  const { onChange } = renderField({ lat: 51, lng: 9 });

  await pressButton('Remove meeting point');

  expect(onChange).toHaveBeenCalledWith(null);
});
