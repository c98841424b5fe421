import { randomUUID } from 'node:crypto';

import { createOrderConversation } from '@/domain/conversations';
import { getNextStatuses } from '@/domain/orderStatus';
import { getToday } from '@/scripts/lib/companyTime';
import { importPhoto } from '@/services/photos/importPhoto';
import type { Order } from '@/types/models';
import type { OrderChanges } from '@/types/orders';
import type { LocalPhoto } from '@/types/photos';

import { getConversations, getOrders, getProfile, getProgress } from '../phone/screens';
import type { OperationContext, Operations } from './operation';

const isLead = ({ user }: OperationContext) => getProfile(user).role === 'lead';
const pickOrder = ({ random, user }: OperationContext) => random.pickItem(getOrders(user));
const drawText = ({ random }: OperationContext) => `Text ${random.drawInteger(1, 1e9)}`;
const getReference = ({ id, title }: Order) => ({ orderId: id, orderTitle: title });

function drawCrew({ random, users, user }: OperationContext): string[] {
  return [...new Set([user.userId, ...random.pickSubset(users).map(({ id }) => id)])];
}

function takePhoto({ phone, user }: OperationContext): Promise<LocalPhoto> {
  const adapters = { device: phone.device, compressPhoto: async (uri: string) => uri };
  return importPhoto(adapters, user, 'file:///capture.jpg');
}

function updateOrder({ user }: OperationContext, order: Order, changes: OrderChanges) {
  return user.outbox.enqueue('order.update', { ...getReference(order), rev: order.rev, changes });
}

/** Orders, progress, chat and the profile. */
export const fieldOperations: Operations = {
  createOrder: {
    weight: 2,
    async run(context) {
      if (!isLead(context)) return false;
      const fields = {
        title: drawText(context),
        client: 'Forest office',
        description: '',
        locationName: null,
        species: null,
        plannedVolumeM3: 300,
        plannedAreaHa: null,
        dueDate: getToday(),
        meetingPoint: null,
        assigneeIds: drawCrew(context),
      };
      await context.user.outbox.enqueue('order.create', { orderId: randomUUID(), fields });
    },
  },
  editOrder: {
    weight: 6,
    async run(context) {
      const order = pickOrder(context);
      if (!order || !isLead(context)) return false;
      const changes = [{ title: drawText(context) }, { assigneeIds: drawCrew(context) }];
      await updateOrder(context, order, context.random.pickItem(changes)!);
    },
  },
  changeOrderStatus: {
    weight: 3,
    async run(context) {
      const order = pickOrder(context);
      const { role } = getProfile(context.user);
      const status = order && context.random.pickItem(getNextStatuses(order.status, role));
      if (!order || !status) return false;
      await updateOrder(context, order, { status });
    },
  },
  addProgress: {
    weight: 8,
    async run(context) {
      const { random, user } = context;
      const order = pickOrder(context);
      if (!order) return false;
      const photos = await Promise.all(
        Array.from({ length: random.drawInteger(0, 3) }, () => takePhoto(context)),
      );
      const entry = {
        id: randomUUID(),
        note: drawText(context),
        volumeM3: random.drawInteger(1, 40) / 2,
        areaHa: null,
        location: null,
        createdAt: new Date().toISOString(),
      };
      await user.outbox.enqueue('progress.create', { ...getReference(order), entry, photos });
    },
  },
  voidProgress: {
    weight: 3,
    async run(context) {
      const { random, user } = context;
      const order = pickOrder(context);
      const entry = order && random.pickItem(getProgress(user, order.id));
      if (!order || entry?.userId !== user.userId || entry.voidedAt) return false;
      const payload = { ...getReference(order), entryId: entry.id, reason: drawText(context) };
      await user.outbox.enqueue('progress.void', payload);
    },
  },
  sendMessage: {
    weight: 8,
    async run(context) {
      const { random, user } = context;
      const conversation = random.pickItem([
        ...getConversations(user).filter(({ kind }) => kind !== 'order'),
        ...getOrders(user).map(createOrderConversation),
      ]);
      if (!conversation) return false;
      await user.outbox.enqueue('chat.send', {
        conversationId: conversation.id,
        conversationTitle: conversation.title,
        orderId: conversation.orderId,
        text: drawText(context),
        photo: random.drawBoolean(0.2) ? await takePhoto(context) : null,
      });
    },
  },
  readMessages: {
    weight: 4,
    async run({ random, user }) {
      const conversation = random.pickItem(getConversations(user));
      if (!conversation?.lastMessage || conversation.unreadCount === 0) return false;
      await user.outbox.enqueue('chat.read', {
        conversationId: conversation.id,
        conversationTitle: conversation.title,
        sequenceNumber: conversation.lastMessage.sequenceNumber,
      });
    },
  },
  editProfile: {
    weight: 3,
    run(context) {
      const language = context.random.pickItem(['de', 'en'] as const);
      const changes = [{ language }, { emergencyContact: drawText(context) }];
      return context.user.outbox.enqueue('profile.update', context.random.pickItem(changes)!);
    },
  },
};
