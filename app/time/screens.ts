import TeamTimeScreen from '@/app/time-review/TeamTimeScreen';
import type { Screens } from '@/types/routes';
import type { TimeRoutes } from '@/types/routes/time';

import NewTimeEntryScreen from './NewTimeEntryScreen';
import TimeEntryRepairScreen from './TimeEntryRepairScreen';
import TimeEntryScreen from './TimeEntryScreen';

export const timeScreens: Screens<TimeRoutes> = {
  NewTimeEntry: NewTimeEntryScreen,
  TimeEntry: TimeEntryScreen,
  TimeEntryRepair: TimeEntryRepairScreen,
  TeamTime: TeamTimeScreen,
};
