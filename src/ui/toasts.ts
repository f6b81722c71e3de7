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

let lastId = 0;

export const toastStore = createStore<ToastState>(() => ({ toasts: [], hosts: [] }));

export function showToast(toast: Toast): void {
  toastStore.setState(({ toasts }) => {
    // One with an action and one without can show together, so news never hides an Undo.
    const kept = toasts.filter((old) => !old.action !== !toast.action);
    return { toasts: [...kept, { ...toast, id: ++lastId }] };
  });
}

export function dismissToast(id: number): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function registerToastHost(host: string): () => void {
  toastStore.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
  return () => toastStore.setState(({ hosts }) => ({ hosts: hosts.filter((id) => id !== host) }));
}
