import type { Settings } from '@/domain/settings';
import { useCore } from '@/stores/hooks';

export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings, track } = useCore();
  return (changes) => track(settings.change(changes));
}
