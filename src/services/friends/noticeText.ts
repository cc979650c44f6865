import type { NoticeDoc } from '@/api/schemas/documents';
import { dayOf, instantAt, type Instant } from '@/domain/time';
import type { Words } from '@/i18n/words';

/** `Tue, 9 Mar 15:00`, in the phone's zone. */
export function startText(start: Instant, words: Words): string {
  return `${words.date(dayOf(start, words.zone), 'short')} ${words.clock(start)}`;
}

export function noticeText(notice: NoticeDoc, words: Words): { title: string; body: string } {
  const { t } = words;
  const name = notice.fromName;
  if (!('appointmentId' in notice)) {
    return {
      title: t(`friends.notice.${notice.kind}`, { name }),
      body: t(`friends.notice.${notice.kind}Body`),
    };
  }
  const { kind, title, place, when, day, changes } = notice;
  const start = startText(instantAt(when.day, when.startMinute, when.zone), words);
  const isWholeSeries = kind === 'removed' && !!day;
  const details =
    kind === 'ended'
      ? [t('friends.notice.lastDay', { date: words.date(day ?? when.day, 'short') })]
      : [...(isWholeSeries ? [] : [start]), words.name(place)];
  const change = changes.length === 1 ? changes[0] : 'both';
  return {
    title: t(`friends.notice.${kind === 'changed' ? (`changed.${change}` as const) : kind}`, {
      name,
    }),
    body: [title, ...details].join(' · '),
  };
}
