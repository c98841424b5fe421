import { Platform } from 'react-native';

import type { TimeAdapters } from '@/types/adapters/time';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

export const timeAdapters: TimeAdapters = {
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
};
