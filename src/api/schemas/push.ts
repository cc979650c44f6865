import type { NoticeDoc } from './documents';

/** Carries the notice document's id, so that a phone which gets both shows one. */
export interface PushPayload {
  id: string;
  notice: NoticeDoc;
}

/** What a push vendor would provide. It only hastens notices: nothing depends on there being one. */
export interface PushGateway {
  /** On the phone: this installation's token, or null if it cannot receive pushes. */
  register(): Promise<string | null>;
  /** On the server. */
  send(profileId: string, payload: PushPayload): Promise<void>;
  /** On the phone: calls back when a push arrives or is tapped. Returns how to stop. */
  onAction(handler: (payload: PushPayload) => void): () => void;
}
