import { createStore } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function createToasts() {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    showToast: (message: string, action?: Toast['action']) =>
      store.setState({ toast: { message, action } }),
    hideToast: () => store.setState({ toast: null }),
  };
}

export type Toasts = ReturnType<typeof createToasts>;
