import SyncScreen from '@/app/sync/SyncScreen';
import type { Screens } from '@/types/routes';
import type { AccountRoutes } from '@/types/routes/accounts';

import ChangePasswordScreen from './ChangePasswordScreen';
import DiagnosticsScreen from './DiagnosticsScreen';
import EmergencyContactScreen from './EmergencyContactScreen';

export const accountScreens: Screens<AccountRoutes> = {
  EmergencyContact: EmergencyContactScreen,
  ChangePassword: ChangePasswordScreen,
  Diagnostics: DiagnosticsScreen,
  Sync: SyncScreen,
};
