import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { ServicesContext } from '@/hooks/useServices';

import Sheet from './Sheet';
import Text from './Text';
import UiProviders from './UiProviders';

function renderSheet(onClose) {
  render(
    <ServicesContext value={createTestPhone().services}>
      <UiProviders>
        <Sheet visible title="Return entries" onClose={onClose}>
          <Text>Comment</Text>
        </Sheet>
      </UiProviders>
    </ServicesContext>,
  );
}

it('leaves closing to the caller, so that it can confirm first', async () => {
  const onClose = jest.fn();
  renderSheet(onClose);

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Comment')).toBeOnTheScreen();
});
