import { accountRequestSchema } from '@/api/schemas/account';
import { parseRequest, requireUser, type Caller } from '../http/callable';
import { deleteAccount } from './erase';
import { merge, prepareMerge } from './merge';
import { exchangeCode, type ProviderAccess } from './providers';
import { keepAppleGrant, signIn } from './signIn';

export async function handleAccount(
  data: unknown,
  caller: Caller,
  access: ProviderAccess,
): Promise<object | void> {
  const request = parseRequest(accountRequestSchema, data);
  if (request.action === 'signIn') {
    return signIn(await exchangeCode(access, request.provider, request), caller.user);
  }
  const user = requireUser(caller);
  switch (request.action) {
    case 'linkApple':
      return keepAppleGrant(await exchangeCode(access, 'apple', request), user.uid);
    case 'prepareMerge':
      return prepareMerge(user);
    case 'merge':
      return merge(request.ticket, user);
    case 'delete':
      return deleteAccount(user.uid, access);
  }
}
