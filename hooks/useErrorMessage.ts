import { useTranslation } from 'react-i18next';

import { AppError } from '@/services/errors';
import type { ErrorCode } from '@/types/models';

export function useErrorMessage() {
  const { t } = useTranslation();

  // A newer server can send a code that this version of the app does not know.
  const getCodeMessage = (code: ErrorCode): string => t([`errors.${code}`, 'errors.unknown']);
  const getErrorMessage = (error: unknown): string =>
    error instanceof AppError ? getCodeMessage(error.code) : t('errors.unknown');

  return { getCodeMessage, getErrorMessage };
}
