import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { arrivalIfLeaving, minutesBetween } from '@/domain/late';
import { isEstimate, type Plan } from '@/domain/plan';
import type { Instant } from '@/domain/time';
import type { Words } from '@/i18n/words';
import { useNow, useWords } from '@/stores/hooks';

function summary(plan: Plan, now: Instant, { t, clock }: Words): [caption: string, times: string] {
  if (minutesBetween(plan.leaveAt, now) > 0 && now < plan.occurrence.start) {
    return [
      `${t('today.leave')} (${t('common.basis.estimate')})`,
      t('trip.arriving', { time: clock(arrivalIfLeaving(plan, now)) }),
    ];
  }
  const estimate = isEstimate(plan) ? ` (${t('common.basis.estimate')})` : '';
  return plan.prepMinutes > 0
    ? [
        `${t('common.getReady')} · ${t('common.leave')}${estimate}`,
        `${clock(plan.prepStartAt)} · ${clock(plan.leaveAt)}`,
      ]
    : [`${t('common.leave')}${estimate}`, clock(plan.leaveAt)];
}

export function SaveBar({ plan, onSave }: { plan?: Plan; onSave(): void }): ReactNode {
  const words = useWords();
  const now = useNow();
  const [caption, times] = plan ? summary(plan, now, words) : [words.t('editor.previewHint')];
  return (
    <>
      <View role="status" style={styles.preview}>
        <Text variant="caption" muted maxScale={1.3}>
          {caption}
        </Text>
        {!!times && (
          <Text variant="title" maxScale={1.1}>
            {times}
          </Text>
        )}
      </View>
      <Button label={words.t('common.save')} onPress={onSave} style={styles.save} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, flexShrink: 1, flexBasis: 164 },
  save: { flexGrow: 2 },
});
