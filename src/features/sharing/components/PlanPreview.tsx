import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BasisChip } from '@/components/BasisChip';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Loading';
import { CaveatNotice, ConflictNotice } from '@/components/PlanNotices';
import { Text } from '@/components/Text';
import type { Plan } from '@/domain/plan';
import { originText, wayText } from '@/i18n/trips';
import { useWords } from '@/stores/hooks';
import { space, typeScale } from '@/theme/tokens';

export function PlanPreview({ plan, isLoading }: { plan: Plan; isLoading: boolean }): ReactNode {
  const words = useWords();
  const { t, clock } = words;
  const times = [
    ['getReady', plan.prepStartAt],
    ['leave', plan.leaveAt],
    ['starts', plan.occurrence.start],
  ] as const;
  return (
    <Card title={t('friends.invitation.plan')} accessory={!isLoading && <BasisChip plan={plan} />}>
      <View style={styles.times}>
        {times.map(([step, time]) => (
          <View key={step}>
            <Text variant="caption" muted maxScale={1.3}>
              {t(`common.${step}`)}
            </Text>
            {isLoading && step !== 'starts' ? (
              <Skeleton width={64} height={typeScale.title.line} />
            ) : (
              <Text variant="title" maxScale={1.1}>
                {clock(time)}
              </Text>
            )}
          </View>
        ))}
      </View>
      <View>
        {isLoading ? (
          <Skeleton width="60%" height={typeScale.label.line} />
        ) : (
          <Text variant="label">{wayText(plan, words)}</Text>
        )}
        <Text variant="caption" muted>
          {t('friends.invitation.origin', { origin: originText(plan, words) })}
        </Text>
      </View>
      {!isLoading && <ConflictNotice plan={plan} />}
      <CaveatNotice plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
});
