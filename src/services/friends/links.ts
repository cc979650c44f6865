import { FRIEND_CODE, FRIEND_CODE_LENGTH, normalizeFriendCode } from '@/api/schemas/social';
import { LINK_PREFIX } from '@/domain/links';

export const FRIENDS_LINK = `${LINK_PREFIX}friends`;

export function friendLink(code: string): string {
  return `${LINK_PREFIX}friend/${code}`;
}

export function invitationLink(appointmentId: string): string {
  return `${LINK_PREFIX}invitation/${appointmentId}`;
}

/** `ABCD-2345` */
export function formatFriendCode(code: string): string {
  return `${code.slice(0, FRIEND_CODE_LENGTH / 2)}-${code.slice(FRIEND_CODE_LENGTH / 2)}`;
}

const LINKED_CODE = new RegExp(friendLink('([\\w-]+)'), 'i');

/** The code in what was typed or pasted: the code itself, or a message that holds its link. */
export function friendCodeIn(text: string): string | undefined {
  const code = normalizeFriendCode(LINKED_CODE.exec(text)?.[1] ?? text);
  return FRIEND_CODE.test(code) ? code : undefined;
}
