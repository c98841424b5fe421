import UiProviders from '@/components/UiProviders';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

import RootNavigator from './navigation/RootNavigator';
import SessionProvider from './SessionProvider';

type Props = { services: Services };

export default function App({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <SessionProvider>
        <UiProviders>
          <RootNavigator />
        </UiProviders>
      </SessionProvider>
    </ServicesContext>
  );
}
