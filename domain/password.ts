import { countCodePoints } from '@/domain/text';

const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;

/** Letters and digits of every script count, as on the server. */
export function isStrongPassword(password: string): boolean {
  return (
    countCodePoints(password) >= MIN_PASSWORD_LENGTH &&
    /\p{L}/u.test(password) &&
    /\p{Nd}/u.test(password)
  );
}
