import { act, render } from '@testing-library/react-native';

import App from '@/app/App';

import type { TestPhone } from './phone';

/** Renders the whole app on `phone`: the Dashboard if it is signed in, else the sign-in screen. */
export async function renderApp(phone: TestPhone): Promise<void> {
  render(<App services={phone.services} />);
  await act(() => phone.services.session.restore());
}
