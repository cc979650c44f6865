import type { PushGateway, PushPayload } from '@/api/schemas/push';

interface LocalPushGateway extends PushGateway {
  readonly sent: { profileId: string; payload: PushPayload }[];
}

/** Records each send in memory, and hands it to whoever listens in the same process. */
export function createLocalPushGateway(): LocalPushGateway {
  const sent: LocalPushGateway['sent'] = [];
  const handlers = new Set<(payload: PushPayload) => void>();
  return {
    sent,
    register: async () => 'local-push-token',
    async send(profileId, payload) {
      sent.push({ profileId, payload });
      for (const handler of handlers) handler(payload);
    },
    onAction(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
