import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PaceReport } from '@/services/appointments/pace';
import { useCore } from '@/stores/hooks';

export function usePace(): PaceReport {
  const { pace, track } = useCore();
  useEffect(() => void track(pace.load()), [pace, track]);
  return useStore(pace.report);
}
