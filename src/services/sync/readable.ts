import type { z } from 'zod';
import {
  appointmentDocSchema,
  blockedDocSchema,
  friendshipDocSchema,
  noticeDocSchema,
  participantDocSchema,
  planDocSchema,
  settingsDocSchema,
} from '@/api/schemas/documents';
import type { Doc } from './cloud';

/** By collection, or by name for a user's private documents. */
const SCHEMAS: Record<string, z.ZodType | undefined> = {
  appointments: appointmentDocSchema,
  participants: participantDocSchema,
  plans: planDocSchema,
  friendships: friendshipDocSchema,
  notices: noticeDocSchema,
  settings: settingsDocSchema,
  blocked: blockedDocSchema,
};

/** A document that fails this must not replace what the phone has, or settle what it is sending. */
export function isReadable({ path, data }: Doc): boolean {
  const [collection, name] = path.split('/').slice(-2);
  return SCHEMAS[collection === 'private' ? name : collection]?.safeParse(data).success ?? true;
}
