import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isStrongPassword, MAX_PASSWORD_LENGTH } from '@/domain/password';
import { countCodePoints } from '@/domain/text';

const MAX_EMERGENCY_CONTACT_LENGTH = 200;

function createBoundedString(t: TFunction, max: number) {
  return z.string().refine((text) => countCodePoints(text) <= max, t('common.tooLong', { max }));
}

export function createEmergencyContactSchema(t: TFunction) {
  return z.object({
    emergencyContact: createBoundedString(t, MAX_EMERGENCY_CONTACT_LENGTH).trim(),
  });
}

export function createPasswordChangeSchema(t: TFunction) {
  return z
    .object({
      currentPassword: z.string().min(1, t('auth.passwordRequired')),
      newPassword: createBoundedString(t, MAX_PASSWORD_LENGTH).refine(
        isStrongPassword,
        t('errors.weak_password'),
      ),
      repeatedPassword: z.string(),
    })
    .refine(({ currentPassword, newPassword }) => newPassword !== currentPassword, {
      path: ['newPassword'],
      error: t('errors.password_unchanged'),
    })
    .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
      path: ['repeatedPassword'],
      error: t('profile.passwordMismatch'),
    });
}
