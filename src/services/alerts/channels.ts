import type { Status } from '@/domain/status';
import type { Words } from '@/i18n/words';
import type { Platform } from '../platform';

/** Android fixes a channel's importance and sound at creation, so a change needs a new id. */
export const CHANNELS = { trips: 'trips_v1', updates: 'updates_v1', quiet: 'quiet_v1' } as const;
export type Channel = keyof typeof CHANNELS;

type Button = Exclude<Status, 'idle'>;
const CATEGORIES = {
  getReady: ['preparing', 'moving'],
  leave: ['moving', 'arrived'],
  onTheWay: ['arrived'],
} satisfies Record<string, Button[]>;
export type Category = keyof typeof CATEGORIES;

export async function registerChannels(
  { os, notifications }: Platform,
  { t }: Words,
): Promise<void> {
  const { MAX, DEFAULT, LOW } = notifications.AndroidImportance;
  const importance = { trips: MAX, updates: DEFAULT, quiet: LOW };
  const channels = os === 'android' ? (Object.keys(CHANNELS) as Channel[]) : [];
  for (const channel of channels) {
    await notifications.setNotificationChannelAsync(CHANNELS[channel], {
      name: t(`alerts.channel.${channel}`),
      importance: importance[channel],
      enableVibrate: channel !== 'quiet',
    });
  }
  for (const [category, buttons] of Object.entries(CATEGORIES)) {
    await notifications.setNotificationCategoryAsync(
      category,
      buttons.map((status) => ({
        identifier: status,
        buttonTitle: t(`common.statusAction.${status}`),
        options: { opensAppToForeground: false },
      })),
    );
  }
}
