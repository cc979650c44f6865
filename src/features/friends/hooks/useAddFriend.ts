import { useCore, useWords } from '@/stores/hooks';

/** Sends a request, and says in the user's words what came of it. */
export function useAddFriend(): (code: string) => Promise<{ isAdded: boolean; text: string }> {
  const { friends } = useCore().social;
  const { t } = useWords();
  return async (code) => {
    const { outcome, name } = await friends.add(code);
    const isAdded = outcome === 'requested' || outcome === 'accepted';
    return { isAdded, text: t(`friends.add.${outcome}`, { name }) };
  };
}
