import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createResetSchema(t: TFunction) {
  // The office decides which addresses exist, so only the @ is checked.
  return z.object({ email: z.string().trim().includes('@', t('auth.emailInvalid')) });
}

export function createSignInSchema(t: TFunction) {
  return createResetSchema(t).extend({ password: z.string().min(1, t('auth.passwordRequired')) });
}
