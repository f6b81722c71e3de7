import { createStore } from 'zustand/vanilla';

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface ShownToast extends Toast {
  id: number;
  /** Fixed at the start, since a toast moves to each sheet that opens. */
  endsAt: number;
}

interface ToastState {
  /** Oldest first. */
  toasts: ShownToast[];
  /** The mounted hosts. Only the last shows toasts, so they appear above an open sheet. */
  hosts: string[];
}

const SHORTEST_MS = 4000;
const WITH_ACTION_MS = 8000;
const READING_MS_PER_LETTER = 70;

let lastId = 0;

export const toastStore = createStore<ToastState>(() => ({ toasts: [], hosts: [] }));

export function showToast(toast: Toast): void {
  const leastMs = toast.action ? WITH_ACTION_MS : SHORTEST_MS;
  const endsAt = Date.now() + Math.max(leastMs, toast.text.length * READING_MS_PER_LETTER);
  toastStore.setState(({ toasts }) => {
    // One with an action and one without can show together, so news never hides an Undo.
    const kept = toasts.filter((old) => !old.action !== !toast.action);
    return { toasts: [...kept, { ...toast, id: ++lastId, endsAt }] };
  });
}

export function dismissToast(id: number): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function registerToastHost(host: string): () => void {
  toastStore.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
  return () => toastStore.setState(({ hosts }) => ({ hosts: hosts.filter((id) => id !== host) }));
}
