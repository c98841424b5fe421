import type { TimeAdapters } from '@/types/adapters/time';

import BrowserDateTimePicker from './BrowserDateTimePicker';

export const timeStandIns: TimeAdapters = { DateTimePicker: BrowserDateTimePicker };
