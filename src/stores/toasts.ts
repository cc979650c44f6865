import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface ToastState {
  current: (Toast & { id: number }) | null;
  show(toast: Toast): void;
  dismiss(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  let shown = 0;
  return createStore((set) => ({
    current: null,
    show: (toast) => set({ current: { ...toast, id: ++shown } }),
    dismiss: () => set({ current: null }),
  }));
}
