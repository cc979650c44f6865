import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/time';
import { useWords } from '@/stores/hooks';
import { sharedStyle } from '@/theme/sharedStyle';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import type { Headline } from '../hooks/useHeadline';

const NO_TIME = '--:--';

const CardTime = memo(function CardTime({
  label,
  time,
  isHalf,
}: {
  label: string;
  time: string;
  isHalf: boolean;
}): ReactNode {
  const { header } = usePalette();
  return (
    <View style={isHalf && styles.half}>
      <Text variant="caption" maxScale={1.3} color={header.muted}>
        {label}
      </Text>
      <Text variant="title" maxScale={1.1} color={time === NO_TIME ? header.muted : header.text}>
        {time}
      </Text>
    </View>
  );
});

/** It keeps its size on an empty day, so that the date strip stays under the thumb. */
export function NextCard({ card, day }: { card: Headline['card']; day: Day }): ReactNode {
  const { navigate } = useNavigation();
  const { t } = useWords();
  const { header } = usePalette();
  const glass = sharedStyle(`glass ${header.glass} ${header.glassBorder}`, () => ({
    backgroundColor: header.glass,
    borderColor: header.glassBorder,
  }));
  const times =
    card?.times ??
    (['getReady', 'leave', 'starts'] as const).map((step) => ({
      label: t(`common.${step}`),
      time: NO_TIME,
    }));
  return (
    <Tap
      aria-label={card ? undefined : t('today.planSomething')}
      onPress={() =>
        card
          ? navigate(card.opens, { occurrenceId: card.plan.occurrence.id })
          : navigate('Editor', { day })
      }
      style={[styles.card, glass]}
    >
      <View style={styles.row}>
        <Text
          variant="label"
          maxScale={1.5}
          color={header.text}
          numberOfLines={1}
          style={styles.heading}
        >
          {card?.heading ?? t('today.planSomething')}
        </Text>
        <Icon name={card ? 'chevron-right' : 'plus'} size={20} color={header.text} />
      </View>
      <View style={[styles.row, styles.times]}>
        {times.map(({ label, time }, index) => (
          <CardTime key={index} label={label} time={time} isHalf={times.length < 3} />
        ))}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    marginVertical: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  times: { flexWrap: 'wrap' },
  half: { flexGrow: 1 },
  heading: { flex: 1 },
});
