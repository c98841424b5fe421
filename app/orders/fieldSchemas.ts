import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_QUANTITY } from '@/constants/orders';
import { parseQuantity, type QuantityError } from '@/domain/quantity';
import { countCodePoints } from '@/domain/text';

export function createTextSchema(t: TFunction, maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, t('common.tooLong', { max: maxLength }));
}

export function createRequiredTextSchema(t: TFunction, maxLength: number) {
  return createTextSchema(t, maxLength).min(1, t('common.required'));
}

function getQuantityMessage(t: TFunction, error: QuantityError, input: string): string {
  if (error === 'tooLarge') return t('orders.quantityErrors.tooLarge', { max: MAX_QUANTITY });
  if (error === 'invalid') return t('orders.quantityErrors.invalid');
  // Each reading in a form that is not ambiguous: 1.250 is 1250 or 1.25, and 1.125 is 1125 or 1.1250.
  const whole = input.replace(/[.,]/, '');
  const decimal = input.endsWith('0') ? input.replace(/[.,]?0{1,3}$/, '') : `${input}0`;
  return t('orders.quantityErrors.ambiguous', { input, whole, decimal });
}

/** Converts the text of a number field to a quantity or null. */
export function createQuantitySchema(t: TFunction) {
  return z
    .string()
    .trim()
    .transform((input, context) => {
      const result = parseQuantity(input);
      if (result.success) return result.value;
      context.addIssue(getQuantityMessage(t, result.error, input));
      return z.NEVER;
    });
}
