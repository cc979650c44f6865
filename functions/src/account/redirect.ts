import { z } from 'zod';
import { APP_RETURN_URL } from '@/api/schemas/account';

const fieldSchema = z.string().max(4096);
const answerSchema = z
  .object({ code: fieldSchema, state: fieldSchema, id_token: fieldSchema, error: fieldSchema })
  .partial()
  .catch({ error: 'invalid_request' });

/** Where to send the browser with a provider's answer. Nothing in the answer picks the address. */
export function appReturnUrl(answer: unknown): string {
  return `${APP_RETURN_URL}?${new URLSearchParams(answerSchema.parse(answer))}`;
}
