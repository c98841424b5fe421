import { addDays, addWeeks, getMonday, getWeekOfDate, type LocalTime } from '@/domain/calendar';
import type { Schemas } from '@/scripts/lib/apiClient';
import { toCompanyDate } from '@/scripts/lib/companyTime';

import { type DemoContext, mapValues } from './context';
import type { OrderName } from './orders';
import type { MachineName, UserName } from './people';

type Shift = [start: LocalTime, end: LocalTime, breakMin: number, OrderName, MachineName?];
/** The shifts of each day, from Monday. */
type WeekPlan = Shift[][];

const END_TIMES = ['15:30', '15:45', '15:15', '16:00', '13:00'];

function planWeek(order: OrderName, machine?: MachineName): WeekPlan {
  return END_TIMES.map((end) => [['07:00', end, 30, order, machine]]);
}

const HARVESTER_WEEK: WeekPlan = [
  [
    ['06:45', '11:30', 0, 'thinning', 'harvester'],
    ['12:00', '15:45', 0, 'planting'],
  ],
  [['07:00', '15:30', 30, 'planting']],
  [
    ['07:00', '13:45', 30, 'thinning', 'harvester'],
    ['13:45', '15:15', 0, 'thinning'],
  ],
  // 10 h 15 min, which gets a working-time hint.
  [
    ['06:30', '16:15', 45, 'thinning', 'harvester'],
    ['16:15', '17:30', 0, 'thinning'],
  ],
  [
    ['07:00', '11:00', 0, 'thinning', 'harvester'],
    ['12:00', '14:00', 0, 'planting'],
  ],
];

const RETURN_COMMENT = 'Am Mittwoch warst du ab 13 Uhr beim Arzt. Bitte das Ende korrigieren.';

/** Each person's weeks, from three weeks ago to the current one. */
const WEEK_PLANS: Record<UserName, WeekPlan[]> = {
  anna: [planWeek('marking'), planWeek('felling'), planWeek('thinning'), planWeek('thinning')],
  jonas: [
    planWeek('felling', 'skidder'),
    planWeek('felling', 'harvester'),
    HARVESTER_WEEK,
    HARVESTER_WEEK,
  ],
  marek: [
    planWeek('felling'),
    planWeek('felling', 'forwarder'),
    planWeek('thinning', 'forwarder'),
    planWeek('thinning', 'forwarder'),
  ],
  lena: [planWeek('marking'), planWeek('felling'), planWeek('planting'), planWeek('planting')],
  tom: [planWeek('marking'), planWeek('felling'), planWeek('planting').slice(0, 4), []],
  emil: [],
  paul: [planWeek('felling')],
};
const CURRENT_WEEK_INDEX = 3;
const LAST_WEEK_INDEX = CURRENT_WEEK_INDEX - 1;

/** Books the shifts that have already ended and returns their ids. */
async function bookWeek(
  context: DemoContext,
  name: UserName,
  week: string,
  plan: WeekPlan,
): Promise<string[]> {
  const entryIds: string[] = [];
  for (const [dayIndex, shifts] of plan.entries()) {
    const date = addDays(getMonday(week), dayIndex);
    for (const [start, end, breakMin, order, machine] of shifts) {
      if (toCompanyDate(date, end) > context.now) continue;
      const { id } = await context.clients[name].post<Schemas['TimeEntry']>('/time-entries', {
        id: crypto.randomUUID(),
        orderId: context.orderIds[order],
        type: machine ? 'machine' : 'work',
        machineId: machine && context.machineIds[machine],
        start: toCompanyDate(date, start),
        end: toCompanyDate(date, end),
        breakMin,
      });
      entryIds.push(id);
    }
  }
  return entryIds;
}

/** Leaves last week in every state of review; DEMO_USERS says who is in which. */
async function reviewLastWeek(
  { clients }: DemoContext,
  name: UserName,
  entryIds: string[],
): Promise<void> {
  if (name === 'marek') await clients.anna.post('/team/time/approve', { entryIds });
  if (name === 'lena') {
    const wednesdayId = entryIds[2];
    await clients.anna.post('/team/time/return', {
      entryIds: [wednesdayId],
      comment: RETURN_COMMENT,
    });
    await clients.anna.post('/team/time/approve', {
      entryIds: entryIds.filter((id) => id !== wednesdayId),
    });
  }
}

export async function loadHours(context: DemoContext): Promise<void> {
  await mapValues(WEEK_PLANS, async (plans, name) => {
    for (const [index, plan] of plans.entries()) {
      const week = addWeeks(getWeekOfDate(context.today), index - CURRENT_WEEK_INDEX);
      const entryIds = await bookWeek(context, name, week, plan);
      const staysDraft =
        index === CURRENT_WEEK_INDEX || (index === LAST_WEEK_INDEX && name === 'tom');
      if (staysDraft) continue;

      await context.clients[name].post('/time-entries/submit-week', {
        mutationId: crypto.randomUUID(),
        week,
        entryIds,
      });
      if (index === LAST_WEEK_INDEX) await reviewLastWeek(context, name, entryIds);
      else await context.erp.post('/erp/time-entries/approve', { entryIds });
    }
  });
}
