import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_ORDER_DESCRIPTION_LENGTH, MAX_ORDER_NAME_LENGTH } from '@/constants/orders';
import { formatQuantityInput } from '@/domain/quantity';
import type { OrderFields } from '@/types/orders';

import { createQuantitySchema, createRequiredTextSchema, createTextSchema } from './fieldSchemas';

export function createOrderFormSchema(t: TFunction) {
  const optionalName = createTextSchema(t, MAX_ORDER_NAME_LENGTH).transform((text) => text || null);
  return z.object({
    title: createRequiredTextSchema(t, MAX_ORDER_NAME_LENGTH),
    client: createRequiredTextSchema(t, MAX_ORDER_NAME_LENGTH),
    description: createTextSchema(t, MAX_ORDER_DESCRIPTION_LENGTH),
    locationName: optionalName,
    species: optionalName,
    plannedVolumeM3: createQuantitySchema(t),
    plannedAreaHa: createQuantitySchema(t),
    dueDate: z.iso.date(t('common.required')),
    meetingPoint: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    assigneeIds: z.array(z.string()),
  });
}

export type OrderFormValues = z.input<ReturnType<typeof createOrderFormSchema>>;

export function toOrderFormValues(fields: OrderFields, language: string): OrderFormValues {
  return {
    title: fields.title,
    client: fields.client,
    description: fields.description,
    locationName: fields.locationName ?? '',
    species: fields.species ?? '',
    plannedVolumeM3: formatQuantityInput(fields.plannedVolumeM3, language),
    plannedAreaHa: formatQuantityInput(fields.plannedAreaHa, language),
    dueDate: fields.dueDate,
    meetingPoint: fields.meetingPoint,
    assigneeIds: fields.assigneeIds,
  };
}
