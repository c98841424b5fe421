import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
}

export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>;
  /** Replaces the toast that is showing. */
  show(toast: Toast): void;
  hide(): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    show: (toast) => store.setState({ toast }),
    hide: () => store.setState({ toast: null }),
  };
}
