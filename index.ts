import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from '@/app/App';
import { createNativeAdapters } from '@/native';
import { registerBackgroundSync } from '@/native/core/backgroundSync';
import { createServices, runBackgroundSync } from '@/services/services';

const services = createServices(createNativeAdapters());

void preventAutoHideAsync();
void registerBackgroundSync(() => runBackgroundSync(services));
registerRootComponent(() => createElement(App, { services }));
