import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { Outcome } from '@/domain/importing/plan';
import { useWords } from '@/stores/hooks';
import { OUTCOME_LOOKS, type Counts } from '../outcomes';

export function Tally({ counts, center }: { counts: Counts; center?: boolean }): ReactNode {
  const { t } = useWords();
  const outcomes = (Object.keys(OUTCOME_LOOKS) as Outcome[]).filter((outcome) => counts[outcome]);
  return (
    <View style={[styles.tally, center && styles.center]}>
      {outcomes.map((outcome) => (
        <Chip
          key={outcome}
          {...OUTCOME_LOOKS[outcome]}
          label={t('importing.tally', {
            label: t(`importing.outcome.${outcome}`),
            count: counts[outcome],
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  center: { justifyContent: 'center' },
});
