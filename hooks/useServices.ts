import { createContext, use } from 'react';

import type { Services } from '@/services/services';
import type { UserServices } from '@/services/session/userServices';

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext provider');
  return services;
}

export function useUserServices(): UserServices {
  const userServices = use(UserServicesContext);
  if (!userServices) throw new Error('useUserServices needs a signed-in user');
  return userServices;
}
