import { act, fireEvent, render, screen } from '@testing-library/react-native';

import Button from './Button';

function renderSlowButton() {
  let finishAction;
  const onPress = jest.fn(() => new Promise((resolve) => (finishAction = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  return { onPress, finishAction: () => act(async () => finishAction()) };
}

const pressSave = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

it('ignores a second tap while the first is running', async () => {
  const { onPress } = renderSlowButton();

  await pressSave();
  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a tap again after the action has finished', async () => {
  const { onPress, finishAction } = renderSlowButton();
  await pressSave();
  await finishAction();

  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});
