import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { useHasRoomForRowIcon } from '@/components/Row';
import { Text } from '@/components/Text';
import { durationUntil } from '@/domain/draft';
import { MINUTES_PER_DAY, minuteText, SEOUL, shiftDay } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { space, TARGET } from '@/theme/tokens';
import type { DraftForm } from '../hooks/useDraft';
import { DateSheet } from './DateSheet';
import { DraftError } from './DraftError';
import { TimeSheet } from './TimeSheet';

export function WhenFields({
  form: { draft, errors, changeWhen },
}: {
  form: DraftForm;
}): ReactNode {
  const words = useWords();
  const showsIcon = useHasRoomForRowIcon();
  const [picking, setPicking] = useState<'day' | 'start' | 'end'>();
  const { t } = words;
  const { day, startMinute, durationMinutes, zone } = draft.when;
  const endMinute = startMinute + durationMinutes;
  const daysLater = Math.floor((endMinute - 1) / MINUTES_PER_DAY);
  const close = (): void => setPicking(undefined);
  const city = zone === SEOUL ? t('editor.seoul') : zone.split('/').at(-1)?.replace(/_/g, ' ');
  const notes = [
    daysLater > 0 && t('editor.endsOn', { date: words.date(shiftDay(day, daysLater), 'short') }),
    zone !== words.zone && t('editor.inZone', { city }),
  ].filter(Boolean);

  const timeButton = (field: 'start' | 'end', minute: number): ReactNode => (
    <Button
      compact
      kind="secondary"
      label={minuteText(minute)}
      aria-label={`${t(`editor.${field}`)} ${minuteText(minute)}`}
      onPress={() => setPicking(field)}
    />
  );

  return (
    <>
      <View style={styles.row}>
        <Tap
          aria-label={`${t('editor.date')} ${words.date(day, 'short')}`}
          onPress={() => setPicking('day')}
          style={styles.date}
        >
          {showsIcon && <Icon name="clock-outline" />}
          <Text variant="strong">{words.date(day, 'short')}</Text>
        </Tap>
        <View style={styles.times}>
          {timeButton('start', startMinute)}
          <Text muted>–</Text>
          {timeButton('end', endMinute)}
        </View>
      </View>
      {notes.length > 0 && (
        <Text variant="caption" muted style={styles.note}>
          {notes.join(' · ')}
        </Text>
      )}
      <DraftError code={errors.time} />
      {errors.time === 'endNotAfterStart' && (
        <Button
          compact
          kind="soft"
          label={t('editor.endsNextDay')}
          onPress={() => changeWhen({ durationMinutes: durationMinutes + MINUTES_PER_DAY })}
        />
      )}

      {picking === 'day' && (
        <DateSheet
          title={t('editor.date')}
          value={day}
          near={day}
          onPick={(picked) => changeWhen({ day: picked })}
          onClose={close}
        />
      )}
      {picking === 'start' && (
        <TimeSheet
          title={t('editor.start')}
          value={startMinute}
          onChange={(minute) =>
            changeWhen({
              startMinute: minute,
              durationMinutes: durationMinutes > 0 ? durationMinutes : endMinute - minute,
            })
          }
          onClose={close}
        />
      )}
      {picking === 'end' && (
        <TimeSheet
          title={t('editor.end')}
          value={endMinute % MINUTES_PER_DAY}
          onChange={(minute) => changeWhen({ durationMinutes: durationUntil(draft.when, minute) })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.xs,
  },
  date: {
    flexGrow: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  times: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  note: { textAlign: 'right' },
});
