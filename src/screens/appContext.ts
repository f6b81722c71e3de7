import { createContext, use } from 'react';
import type { MusicApp } from '../core/createApp';

export const AppContext = createContext<MusicApp | null>(null);

export function useApp(): MusicApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}
