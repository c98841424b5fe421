import { registerRootComponent } from 'expo';

import App from '@/app/App';
import { createServices } from '@/services/services';

import { createCoreStandIns } from './standIns/core';
import { mapStandIns } from './standIns/maps';
import { photoStandIns } from './standIns/photos';
import { timeStandIns } from './standIns/time';

const services = createServices({
  ...createCoreStandIns(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000'),
  ...timeStandIns,
  ...photoStandIns,
  ...mapStandIns,
});

registerRootComponent(() => <App services={services} />);
