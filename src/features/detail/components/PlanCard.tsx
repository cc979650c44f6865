import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasisChip } from '@/components/BasisChip';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LineBadge } from '@/components/LineBadge';
import { Text } from '@/components/Text';
import type { Plan } from '@/domain/plan';
import { useWords } from '@/stores/hooks';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { stepsOf, type Step } from '../steps';

const MARK = 30;
/** With larger text, the time goes above its step and not beside it. */
const SIDE_BY_SIDE_SCALE = 1.25;

function StepRow({ step, isLast }: { step: Step; isLast: boolean }): ReactNode {
  const { t, clock } = useWords();
  const palette = usePalette();
  const fontScale = useFontScale();
  const { mark } = step;
  const isBeside = fontScale <= SIDE_BY_SIDE_SCALE;
  const time = (
    <View style={isBeside ? [styles.time, { width: 50 * fontScale }] : styles.timeAbove}>
      <Text variant="heading">{clock(step.at)}</Text>
      {step.approximate && (
        <Text variant="caption" muted>
          {t('detail.approximately')}
        </Text>
      )}
    </View>
  );
  return (
    <View role="listitem" style={styles.step}>
      {isBeside && time}
      <View style={styles.rail}>
        {'ride' in mark ? (
          <LineBadge ride={mark.ride} size={MARK} />
        ) : (
          <View style={[styles.mark, { backgroundColor: palette[mark.tone].solid }]}>
            <Icon name={mark.icon} size={17} color={palette[mark.tone].onSolid} />
          </View>
        )}
        {!isLast && (
          <View
            style={[
              styles.link,
              { backgroundColor: palette.border },
              'ride' in mark && { width: 5, backgroundColor: mark.ride.color ?? palette.muted },
            ]}
          />
        )}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        {!isBeside && time}
        <Text variant="strong">{step.title}</Text>
        <Text variant="caption" muted>
          {step.notes}
        </Text>
      </View>
    </View>
  );
}

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const words = useWords();
  const steps = stepsOf(plan, words);
  return (
    <Card title={words.t('detail.plan')} accessory={<BasisChip plan={plan} />}>
      <View role="list">
        {steps.map((step, index) => (
          <StepRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 10 },
  time: { paddingTop: 3 },
  timeAbove: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  rail: { alignItems: 'center' },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  link: { flex: 1, width: 2 },
  texts: { flex: 1, paddingTop: space.xs },
  spaced: { paddingBottom: 14 },
});
