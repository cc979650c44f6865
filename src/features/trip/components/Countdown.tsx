import { useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import type { NextStep } from '@/domain/nextStep';
import { MINUTE } from '@/domain/time';
import { originText } from '@/i18n/trips';
import { useCore, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import { useArrival } from '../hooks/useArrival';

const SECOND = 1000;

function countdownText(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Read from the clock on every second, so a kill or a pause cannot put it out. */
export function Countdown({ step }: { step: NextStep }): ReactNode {
  const { clock } = useCore().platform;
  const words = useWords();
  const { header } = usePalette();
  const arrival = useArrival(step);
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, SECOND);
    return () => clearInterval(timer);
  }, []);

  const { t } = words;
  const { plan, phase } = step;
  const left = Math.max(0, plan.leaveAt - clock.now());
  const share = Math.min(1, left / Math.max(MINUTE, plan.prepMinutes * MINUTE));
  const isMoving = phase === 'moving' && arrival;
  return (
    <View style={styles.countdown}>
      <Text center maxScale={1.5} color={header.muted}>
        {t(isMoving ? 'today.arriving' : phase === 'leave' ? 'trip.timeToGo' : 'trip.untilTheDoor')}
      </Text>
      <Text variant="giant" role="timer" color={header.text}>
        {isMoving ? words.clock(arrival.arriveAt) : left > 0 ? countdownText(left) : t('trip.now')}
      </Text>
      {!isMoving && left > 0 && (
        <Text variant="small" maxScale={1.5} color={header.muted} style={styles.units}>
          {t('trip.countdownUnits')}
        </Text>
      )}
      {!arrival && (
        <>
          <View style={[styles.track, { backgroundColor: header.glassBorder }]}>
            <View
              style={[styles.bar, { width: `${share * 100}%`, backgroundColor: header.text }]}
            />
          </View>
          <Text variant="strong" center maxScale={1.5} color={header.text}>
            {t('alerts.leaves', {
              time: words.clock(plan.leaveAt),
              origin: originText(plan, words),
            })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', paddingVertical: space.lg },
  units: { marginTop: -space.sm },
  track: {
    alignSelf: 'stretch',
    height: 6,
    margin: space.lg,
    marginTop: space.sm,
    borderRadius: radius.pill,
  },
  bar: { height: 6, borderRadius: radius.pill },
});
