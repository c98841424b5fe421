import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last matching button, which is the topmost one when a dialog is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => buttons.slice(-1).forEach((button) => fireEvent.press(button)));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
