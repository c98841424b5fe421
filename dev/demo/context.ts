import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  addDays,
  getWeekDates,
  getWeekOfDate,
  type LocalDate,
  type LocalTime,
} from '@/domain/calendar';
import type { ApiClient, UserClient } from '@/scripts/lib/apiClient';
import { toCompanyDate } from '@/scripts/lib/companyTime';

import type { OrderName } from './orders';
import type { MachineName, UserName } from './people';

export type PastTime = [workingDaysAgo: number, time: LocalTime];

/** What the office loaded, for the steps that act as the crew. */
export type DemoContext = {
  now: Date;
  today: LocalDate;
  erp: ApiClient;
  filesDirectory: string;
  clients: Record<UserName, UserClient>;
  orderIds: Record<OrderName, string>;
  machineIds: Record<MachineName, string>;
};

function getPreviousWorkingDay(date: LocalDate): LocalDate {
  const previousDate = addDays(date, -1);
  const isWeekend = getWeekDates(getWeekOfDate(previousDate)).indexOf(previousDate) >= 5;
  return isWeekend ? getPreviousWorkingDay(previousDate) : previousDate;
}

/** Counts from today once its morning is over, else from the previous working day. */
export function getPastTime({ now, today }: DemoContext, [workingDaysAgo, time]: PastTime): Date {
  let date = now >= toCompanyDate(today, '11:50') ? today : getPreviousWorkingDay(today);
  for (let step = 0; step < workingDaysAgo; step++) date = getPreviousWorkingDay(date);
  return toCompanyDate(date, time);
}

/** Uploads a picture named in files/photos.py and returns its URL. */
export async function uploadDemoPhoto(
  context: DemoContext,
  author: UserName,
  photoName: string,
): Promise<string> {
  const jpeg = await readFile(path.join(context.filesDirectory, `${photoName}.jpg`));
  return context.clients[author].uploadPhoto(jpeg);
}

/** Runs `transform` on every value at once and keeps the keys. */
export async function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  transform: (value: Value, key: Key) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const entries = Object.entries(record) as [Key, Value][];
  const results = await Promise.all(
    entries.map(async ([key, value]) => [key, await transform(value, key)]),
  );
  return Object.fromEntries(results);
}
