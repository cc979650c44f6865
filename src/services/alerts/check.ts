import { dayLink } from '@/domain/links';
import type { Instant } from '@/domain/time';
import type { Words } from '@/i18n/words';
import type { Platform } from '../platform';
import { CHANNELS } from './channels';
import { payloadOf, type Tray } from './tray';

/** What, besides the permission itself, decides whether an alert is heard. */
interface AlertHealth {
  audible: boolean;
  backgroundRefresh: boolean;
  pending: Instant[];
}

async function isAudible({ os, notifications }: Platform): Promise<boolean> {
  const { granted, ios } = await notifications.getPermissionsAsync();
  if (os === 'ios') return granted && ios?.allowsSound !== false && ios?.allowsAlert !== false;
  const channel = await notifications.getNotificationChannelAsync(CHANNELS.trips);
  return granted && !!channel && channel.importance >= notifications.AndroidImportance.HIGH;
}

export async function readAlertHealth(platform: Platform): Promise<AlertHealth> {
  const { notifications, backgroundTask } = platform;
  const requests = await notifications.getAllScheduledNotificationsAsync();
  return {
    audible: await isAudible(platform),
    backgroundRefresh:
      (await backgroundTask.getStatusAsync()) === backgroundTask.BackgroundTaskStatus.Available,
    pending: requests.flatMap((request) => payloadOf(request)?.planned?.fireAt ?? []),
  };
}

export function sendTestAlert(tray: Tray, { t }: Words): Promise<void> {
  return tray.post('test', {
    title: t('settings.check.testTitle'),
    body: t('settings.check.testBody'),
    link: dayLink(),
    channel: 'trips',
  });
}
