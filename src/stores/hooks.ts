import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/domain/settings';
import type { Day, Instant } from '@/domain/time';
import type { Words } from '@/i18n/words';
import type { Core } from '@/services/core';
import type { ToastState } from './toasts';

export const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = useContext(CoreContext);
  if (!core) throw new Error('Screens need a CoreContext above them');
  return core;
}

export const useWords = (): Words => useStore(useCore().words);
export const useSettings = (): Settings => useStore(useCore().settings.store);
export const useNow = (): Instant => useStore(useCore().device, ({ now }) => now);
export const useToday = (): Day => useStore(useCore().device, ({ today }) => today);
export const useOnline = (): boolean => useStore(useCore().device, ({ online }) => online);
export const useToast = (): ToastState['show'] => useStore(useCore().toasts, ({ show }) => show);
