import { randomUUID } from 'node:crypto';

import { addMinutes, getMinutesBetween, getMonday, getWeek } from '@/domain/calendar';
import { findRunningTimer } from '@/domain/timeChanges';
import { createDraftEntry, type EntryInput, getEntryChanges } from '@/domain/timeEdits';
import { isEditable, isFinished, validateTimeValues } from '@/domain/timeEntries';
import { getSplitParts, validateSplitParts } from '@/domain/timeSplit';
import { COMPANY_TIME_ZONE, toCompanyDate } from '@/scripts/lib/companyTime';
import type { TimeChange } from '@/types/outbox/time';

import { getOrders, getTimeEntries } from '../phone/screens';
import type { OperationContext, Operations } from './operation';

/** The four days around the change of week. The short range makes two phones' entries overlap. */
const RANGE_MIN = 2 * 24 * 60;

const getEntries = ({ user, weeks }: OperationContext) => getTimeEntries(user, weeks);
const getTimer = (context: OperationContext) => findRunningTimer(getEntries(context));
const enqueueChange = ({ user }: OperationContext, change: TimeChange) =>
  user.outbox.enqueue('time.change', change);

function getEditableEntries(context: OperationContext) {
  return getEntries(context)
    .filter(isFinished)
    .filter((entry) => isEditable(entry) && entry.syncState !== 'failed');
}

/** Returns undefined for input that the form would refuse. `entryId` is the entry being edited. */
export function drawInput(context: OperationContext, entryId?: string): EntryInput | undefined {
  const { random, weeks, user, machineId } = context;
  const order = random.pickItem(getOrders(user));
  if (!order) return undefined;
  const weekChange = toCompanyDate(getMonday(weeks[1]), '00:00');
  const start = addMinutes(weekChange, random.drawInteger(-RANGE_MIN, RANGE_MIN));
  const input: EntryInput = {
    orderId: order.id,
    orderNumber: order.number,
    orderTitle: order.title,
    ...(random.drawBoolean(0.2)
      ? { type: 'machine', machineId }
      : { type: 'work', machineId: null }),
    start,
    end: addMinutes(start, random.drawInteger(30, 240)),
    breakMin: random.drawInteger(0, 20),
  };
  const others = getEntries(context).filter((entry) => entry.id !== entryId);
  return validateTimeValues(input, others.filter(isFinished)) ? undefined : input;
}

export const timeOperations: Operations = {
  createEntry: {
    weight: 10,
    async run(context) {
      const input = drawInput(context);
      if (!input) return false;
      const entry = createDraftEntry(randomUUID(), context.user.userId, input);
      await enqueueChange(context, { action: 'create', entry });
    },
  },
  editEntry: {
    weight: 8,
    async run(context) {
      const entry = context.random.pickItem(getEditableEntries(context));
      const input = entry && drawInput(context, entry.id);
      if (!entry || !input) return false;
      const changes = getEntryChanges(entry, input);
      await enqueueChange(context, { action: 'update', entry, changes });
    },
  },
  deleteEntry: {
    weight: 3,
    async run(context) {
      const entry = context.random.pickItem(getEditableEntries(context));
      if (!entry) return false;
      await enqueueChange(context, { action: 'delete', entry });
    },
  },
  splitEntry: {
    weight: 4,
    async run(context) {
      const { random, user, machineId } = context;
      const entry = random.pickItem(getEditableEntries(context));
      if (entry?.type !== 'work') return false;
      const start = addMinutes(entry.start, random.pickItem([0, 10])!);
      const end = addMinutes(entry.end, -random.pickItem([0, 10])!);
      if (getMinutesBetween(start, end) <= 0) return false;
      if (validateSplitParts(getSplitParts(entry, { start, end }))) return false;

      const { orderId, orderNumber, orderTitle } = entry;
      const values = { orderId, orderNumber, orderTitle, machineId, start, end, breakMin: 0 };
      const draft = createDraftEntry(randomUUID(), user.userId, { ...values, type: 'machine' });
      const parts = { machineEntry: { ...draft, end }, trailingEntryId: randomUUID() };
      await enqueueChange(context, { action: 'split', entry, ...parts });
    },
  },
  startTimer: {
    weight: 6,
    async run(context) {
      const input = drawInput(context);
      if (!input || getTimer(context)) return false;
      const timerInput = { ...input, end: null, breakMin: 0 };
      const entry = createDraftEntry(randomUUID(), context.user.userId, timerInput);
      await enqueueChange(context, { action: 'create', entry });
    },
  },
  toggleBreak: {
    weight: 4,
    async run(context) {
      const entry = getTimer(context);
      if (!entry) return false;
      const changes = entry.breakStartedAt
        ? { breakStartedAt: null, breakMin: entry.breakMin + 5 }
        : { breakStartedAt: addMinutes(entry.start, 10) };
      await enqueueChange(context, { action: 'update', entry, changes });
    },
  },
  stopTimer: {
    weight: 10,
    async run(context) {
      const entry = getTimer(context);
      const input = drawInput(context);
      if (!entry || !input) return false;
      // Either a stop within the start minute, or one with corrected times.
      const { start, end, breakMin } = context.random.drawBoolean(0.1)
        ? { start: entry.start, end: entry.start, breakMin: 0 }
        : input;
      await enqueueChange(context, { action: 'stop', entry, changes: { start, end, breakMin } });
    },
  },
  submitWeek: {
    weight: 3,
    async run(context) {
      const week = context.random.pickItem(context.weeks)!;
      const entryIds = getEditableEntries(context)
        .filter((entry) => getWeek(entry.start, COMPANY_TIME_ZONE) === week)
        .map((entry) => entry.id);
      if (entryIds.length === 0) return false;
      await enqueueChange(context, { action: 'submit', week, entryIds });
    },
  },
};
