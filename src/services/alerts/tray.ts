import type { NotificationRequest } from 'expo-notifications';
import { z } from 'zod';
import type { Base } from '../base';
import { parseStored } from '../storage/disk';
import { CHANNELS, registerChannels } from './channels';
import type { Message } from './messages';

const payloadSchema = z.object({
  link: z.string(),
  quiet: z.boolean(),
  occurrenceId: z.string().optional(),
  start: z.number().optional(),
  /** Only on the alerts that the planner keeps right. */
  planned: z.object({ fireAt: z.number(), fingerprint: z.string() }).optional(),
});
type Payload = z.infer<typeof payloadSchema>;

/** Android's background task is given the data as text. */
export function payloadOf({ content }: NotificationRequest): Payload | undefined {
  return !content.data && 'dataString' in content
    ? parseStored(payloadSchema, String(content.dataString))
    : payloadSchema.safeParse(content.data).data;
}

export interface Tray {
  /** Names the channels and buttons in the user's language. Android needs it before asking. */
  prepare(): Promise<void>;
  /** Shows a message now, or at its planned time. It replaces one with the same id. */
  post(id: string, message: Message, planned?: Payload['planned']): Promise<void>;
}

/** iOS throws on a date that passes while the call is on its way. */
const TOO_SOON_TO_SCHEDULE = 500;

export function createTray({ platform, words }: Base): Tray {
  const { notifications, clock } = platform;
  let preparedIn: string | undefined;

  notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const loud = !payloadOf(request)?.quiet;
      return {
        shouldShowBanner: loud,
        shouldPlaySound: loud,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });

  async function prepare(): Promise<void> {
    const current = words.getState();
    if (preparedIn === current.language) return;
    await registerChannels(platform, current);
    preparedIn = current.language;
  }

  return {
    prepare,
    async post(identifier, { title, body, link, channel, buttons }, planned) {
      await prepare();
      const { category, ...trip } = buttons ?? {};
      const quiet = channel === 'quiet';
      const data: Payload = { link, quiet, ...trip, ...(planned && { planned }) };
      const channelId = CHANNELS[channel];
      const atOnce = platform.os === 'android' ? { channelId } : null;
      await notifications.scheduleNotificationAsync({
        identifier,
        content: {
          title,
          body,
          data,
          sound: !quiet,
          interruptionLevel: channel === 'trips' ? 'timeSensitive' : quiet ? 'passive' : 'active',
          ...(category && { categoryIdentifier: category }),
        },
        trigger:
          planned && planned.fireAt > clock.now() + TOO_SOON_TO_SCHEDULE
            ? {
                type: notifications.SchedulableTriggerInputTypes.DATE,
                date: planned.fireAt,
                channelId,
              }
            : atOnce,
      });
    },
  };
}
