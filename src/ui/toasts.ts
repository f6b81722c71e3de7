import { createStore } from 'zustand/vanilla';

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  /** Oldest first. */
  toasts: (Toast & { id: number })[];
  /** The mounted hosts. Only the last shows toasts, so they appear above an open sheet. */
  hosts: string[];
}

const MOST_AT_ONCE = 2;
let lastId = 0;

export const toastStore = createStore<ToastState>(() => ({ toasts: [], hosts: [] }));

export function showToast(toast: Toast): void {
  toastStore.setState(({ toasts }) => {
    // Only the newest change can be taken back, and the same words need not show twice.
    const kept = toasts.filter((old) => old.text !== toast.text && !(old.action && toast.action));
    return { toasts: [...kept, { ...toast, id: ++lastId }].slice(-MOST_AT_ONCE) };
  });
}

export function dismissToast(id: number): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function registerToastHost(host: string): () => void {
  toastStore.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
  return () => toastStore.setState(({ hosts }) => ({ hosts: hosts.filter((id) => id !== host) }));
}
