import { ErrorBoundary } from 'react-error-boundary';

import UiProviders from '@/components/UiProviders';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

import CrashScreen from './CrashScreen';
import RootNavigator from './navigation/RootNavigator';
import SessionProvider from './SessionProvider';

type Props = { services: Services };

export default function App({ services }: Props) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <ServicesContext value={services}>
        <SessionProvider>
          <UiProviders>
            <RootNavigator />
          </UiProviders>
        </SessionProvider>
      </ServicesContext>
    </ErrorBoundary>
  );
}
