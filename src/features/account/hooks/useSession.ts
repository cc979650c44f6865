import { useStore } from 'zustand';
import type { SessionState } from '@/services/auth/session';
import type { Phase } from '@/services/sync/connection';
import { useCore, useOnline } from '@/stores/hooks';

export const useSession = (): SessionState => useStore(useCore().social.session);

export function useConnection(): Phase | 'offline' {
  const phase = useStore(useCore().social.sync.connection.state, (state) => state.phase);
  return useOnline() ? phase : 'offline';
}
