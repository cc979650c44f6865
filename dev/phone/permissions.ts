import type { PermissionResponse, PermissionStatus } from 'expo';
import type { SimulatedPhone } from './phone';
import type { PermissionName } from './state';

interface PermissionCalls {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

function canPrompt({ state }: SimulatedPhone, name: PermissionName): boolean {
  if (state.app !== 'active' || state.permissions[name] !== 'undetermined') return false;
  if (name === 'backgroundLocation') return state.permissions.location === 'granted';
  // Android shows no prompt until the app has made a channel.
  if (name === 'notifications' && state.os === 'android') {
    return Object.keys(state.channels).length > 0;
  }
  return true;
}

/** The system asks once. After a refusal, only its own settings can change the answer. */
export function permissionCalls(phone: SimulatedPhone, name: PermissionName): PermissionCalls {
  async function get(): Promise<PermissionResponse> {
    const status = phone.state.permissions[name];
    return {
      status: status as PermissionStatus,
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
      expires: 'never',
    };
  }
  return {
    get,
    async request() {
      if (canPrompt(phone, name)) {
        phone.setPermission(name, (await phone.user.allows(name)) ? 'granted' : 'denied');
      }
      return get();
    },
  };
}
