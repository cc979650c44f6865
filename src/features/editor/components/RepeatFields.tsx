import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { WEEK } from '@/components/calendar/dayLooks';
import { Pills } from '@/components/choices/Pills';
import { Row, SwitchRow } from '@/components/Row';
import { REPEAT_RULES, type Repeat } from '@/domain/appointment';
import { weekdayOf } from '@/domain/time';
import { repeatText } from '@/i18n/repeats';
import { useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import type { DraftForm } from '../hooks/useDraft';
import { DateSheet } from './DateSheet';
import { DraftError } from './DraftError';

const OPTIONS = ['none', ...REPEAT_RULES] as const;

export function RepeatFields({ form: { draft, errors, change } }: { form: DraftForm }): ReactNode {
  const words = useWords();
  const [isOpen, setOpen] = useState(false);
  const [isPickingEnd, setPickingEnd] = useState(false);
  const { t } = words;
  const { repeat, when } = draft;

  function changeRepeat(changes: Partial<Repeat>): void {
    const fresh: Repeat = {
      rule: 'weekly',
      weekdays: [weekdayOf(when.day)],
      until: null,
      skipHolidays: false,
    };
    change({ repeat: { ...(repeat ?? fresh), ...changes } });
    setPickingEnd(false);
  }

  function toggle(weekday: number): void {
    const chosen = repeat?.weekdays ?? [];
    changeRepeat({
      weekdays: WEEK.filter((it) => chosen.includes(it) !== (it === weekday)).sort(),
    });
  }

  return (
    <>
      <Row
        icon="repeat"
        title={t('editor.repeat')}
        value={repeatText(repeat && { ...repeat, until: null }, words)}
        onPress={() => setOpen(!isOpen)}
        chevron={false}
      />
      {(isOpen || errors.weekdays || errors.until) && (
        <View style={styles.fields}>
          <Pills
            label={t('editor.repeat')}
            options={OPTIONS}
            value={repeat?.rule ?? 'none'}
            labelOf={(option) => t(`editor.rule.${option}`)}
            onPress={(rule) =>
              rule === 'none' ? change({ repeat: null }) : changeRepeat({ rule })
            }
          />
          {repeat?.rule === 'weekly' && (
            <Pills
              columns={7}
              label={t('editor.weekdays')}
              options={WEEK}
              value={repeat.weekdays}
              labelOf={(weekday) => words.weekday(weekday, 'narrow')}
              spokenLabelOf={(weekday) => words.weekday(weekday, 'wide')}
              onPress={toggle}
            />
          )}
          <DraftError code={errors.weekdays} />
          {repeat && (
            <View>
              <Row
                icon="calendar-end"
                title={t('editor.until')}
                value={repeat.until ? words.date(repeat.until, 'withYear') : t('editor.noEnd')}
                onPress={() => setPickingEnd(true)}
              />
              <DraftError code={errors.until} />
              <SwitchRow
                icon="calendar-remove-outline"
                title={t('editor.skipHolidays')}
                value={repeat.skipHolidays}
                onChange={(skipHolidays) => changeRepeat({ skipHolidays })}
              />
            </View>
          )}
        </View>
      )}
      {isPickingEnd && repeat && (
        <DateSheet
          title={t('editor.until')}
          value={repeat.until}
          near={when.day}
          onPick={(until) => changeRepeat({ until })}
          onClose={() => setPickingEnd(false)}
        >
          <Button
            kind="secondary"
            label={t('editor.noEnd')}
            onPress={() => changeRepeat({ until: null })}
          />
        </DateSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.sm, paddingBottom: space.sm } });
