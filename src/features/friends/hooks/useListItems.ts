import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Occurrence } from '@/domain/occurrences';
import { useInvitations } from '@/features/sharing';
import type { Contact } from '@/services/friends/friends';
import { useCore } from '@/stores/hooks';

type Section = 'invitations' | Contact['standing'];

/** One flat list, so that only what is on screen is drawn. Each section looks like one card. */
export type ListItem = { key: string } & (
  | { kind: 'top'; section: Section; count: number }
  | { kind: 'invitation'; occurrence: Occurrence }
  | { kind: 'contact'; contact: Contact }
  | { kind: 'bottom' }
);

const STANDINGS = ['asking', 'asked', 'friend', 'blocked'] as const;

function card(section: Section, rows: ListItem[]): ListItem[] {
  if (rows.length === 0) return [];
  return [
    { key: section, kind: 'top', section, count: rows.length },
    ...rows,
    { key: `${section}-end`, kind: 'bottom' },
  ];
}

export function useListItems(): ListItem[] {
  const contacts = useStore(useCore().social.friends.contacts);
  const invitations = useInvitations();
  return useMemo(
    () => [
      ...card(
        'invitations',
        invitations.map((occurrence) => ({ key: occurrence.id, kind: 'invitation', occurrence })),
      ),
      ...STANDINGS.flatMap((standing) =>
        card(
          standing,
          contacts
            .filter((contact) => contact.standing === standing)
            .map((contact) => ({ key: contact.id, kind: 'contact', contact })),
        ),
      ),
    ],
    [contacts, invitations],
  );
}

/** How many invitations and friend requests are waiting for the user's answer. */
export function useWaitingCount(): number {
  const contacts = useStore(useCore().social.friends.contacts);
  return useInvitations().length + contacts.filter((it) => it.standing === 'asking').length;
}
