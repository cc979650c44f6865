import type { ComponentProps } from 'react';
import { STATUS_TONES, type Chip } from '@/components/Chip';
import { STATUS_ICONS } from '@/components/Icon';
import { clipText } from '@/domain/importing/text';
import { dayOf, type Day, type Instant } from '@/domain/time';
import type { Words } from '@/i18n/words';
import type { Companion } from '@/services/friends/companions';

type ChipProps = ComponentProps<typeof Chip>;

/** A longer name would push its news off a timeline block. */
const NAME_BEFORE_NEWS = 11;

const ANSWER_ICONS = {
  pending: 'email-outline',
  accepted: 'account-check-outline',
  declined: 'close',
} as const;

/** Their status once they have one, and until then their answer. */
export function companionChip({ answer = 'pending', status }: Companion, { t }: Words): ChipProps {
  return status === 'idle'
    ? { icon: ANSWER_ICONS[answer], label: t(`friends.people.${answer}`) }
    : {
        icon: STATUS_ICONS[status],
        tone: STATUS_TONES[status],
        label: t(`common.status.${status}`),
      };
}

export function lastSeenChip(at: Instant, today: Day, { t, clock, date, zone }: Words): ChipProps {
  const day = dayOf(at, zone);
  const time = day === today ? clock(at) : `${date(day, 'numeric')} ${clock(at)}`;
  return { icon: 'cloud-off-outline', label: t('friends.people.lastSeen', { time }) };
}

/** A name, with whatever news there is. `stale` is the "last seen" chip, if the news may be old. */
export function timelineChip(
  companion: Companion,
  stale: ChipProps | undefined,
  words: Words,
): ChipProps {
  const { name, status, eta } = companion;
  const chip = companionChip(companion, words);
  const time = eta === null ? undefined : words.clock(eta);
  const saying = (...news: (string | undefined)[]): ChipProps => ({
    ...(stale ?? chip),
    label: [clipText(name, NAME_BEFORE_NEWS), ...news].filter(Boolean).join(' · '),
  });
  if (status !== 'idle') return saying(chip.label, stale?.label ?? time);
  // Someone who is running late can give a time before they have started.
  if (time) return saying(words.t('friends.people.eta', { time }), stale?.label);
  return { ...chip, label: name };
}
