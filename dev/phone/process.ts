import type { NotificationHandler, NotificationResponse } from 'expo-notifications';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import { Emitter } from './emitter';

const never = (): Promise<never> => new Promise(() => {});

/** One run of the app: all that it registered in memory, which a kill loses. */
export class AppProcess {
  alive = true;
  handler: NotificationHandler | null = null;
  lastResponse: NotificationResponse | null = null;
  initialUrl: string | null = null;
  errorHandler: (error: unknown, isFatal?: boolean) => void = () => {};
  readonly tasks = new Map<string, TaskManagerTaskExecutor>();
  readonly responses = new Emitter<NotificationResponse>();
  readonly urls = new Emitter<{ url: string }>();
  readonly appStates = new Emitter<'active' | 'background'>();
  readonly networkChanges = new Emitter();
  readonly ticks = new Emitter();

  /** After a kill, these calls no longer reach the phone, and those under way never return. */
  whileAlive<Calls extends object>(calls: Calls): Calls {
    return new Proxy(calls, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) => {
          if (!this.alive) return never();
          const result: unknown = member.apply(target, args);
          if (!(result instanceof Promise)) return result;
          return result.finally(() => (this.alive ? undefined : never()));
        };
      },
    });
  }
}
