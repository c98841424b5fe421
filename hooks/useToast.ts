import { useStore } from 'zustand';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import type { Toast } from '@/services/toasts';

export function useToast() {
  const { toasts } = useServices();
  const { getErrorMessage } = useErrorMessage();

  return {
    showToast: (message: string, tone: Toast['tone'] = 'success') => toasts.show({ message, tone }),
    showError: (error: unknown) => toasts.show({ message: getErrorMessage(error), tone: 'error' }),
  };
}

export function useVisibleToast() {
  const { toasts } = useServices();
  return { toast: useStore(toasts.store).toast, hideToast: toasts.hide };
}
