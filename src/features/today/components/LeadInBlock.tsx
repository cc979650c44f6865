import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, MODE_ICONS } from '@/components/Icon';
import { LineBadge } from '@/components/LineBadge';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { firstRide, isEstimate, type Plan } from '@/domain/plan';
import { departureText, modeText } from '@/i18n/trips';
import type { Words } from '@/i18n/words';
import { useWords } from '@/stores/hooks';
import { filledWith } from '@/theme/sharedStyle';
import { useFontScale, usePalette } from '@/theme/ThemeProvider';
import { NARROW, type BlockProps } from './blockProps';

function prepTexts({ occurrence, prepMinutes }: Plan, { t, duration }: Words): [string, string] {
  return [
    t('today.prep'),
    `${t(`common.level.${occurrence.choices.level}`)} · ${duration(prepMinutes)}`,
  ];
}

function travelTexts(plan: Plan, words: Words): [string, string] {
  const { t } = words;
  const ride = firstRide(plan.route);
  const minutes = [
    words.duration(plan.travelMinutes),
    ...(isEstimate(plan) ? [t('common.basis.estimate')] : []),
  ].join(' · ');
  if (!ride) return [modeText(plan, words), minutes];
  return [
    t(ride.kind === 'bus' ? 'today.bus' : 'today.train', { time: departureText(ride, words) }),
    `${t('today.fromStop', { stop: words.name(ride.from) })} · ${minutes}`,
  ];
}

/** The preparation or the journey before an appointment. It shows as much as its minutes have room for. */
export function LeadInBlock({
  kind,
  plan,
  frame,
  onPress,
}: BlockProps & { kind: 'prep' | 'travel' }): ReactNode {
  const words = useWords();
  const palette = usePalette();
  const fontScale = useFontScale();
  const [height, width] = [frame.height / fontScale, frame.width / fontScale];
  const isPrep = kind === 'prep';
  const { soft, text } = palette[isPrep ? 'warning' : plan.conflict ? 'danger' : 'neutral'];
  const [title, detail] = (isPrep ? prepTexts : travelTexts)(plan, words);
  const ride = isPrep ? undefined : firstRide(plan.route);
  const isSlim = height < 26;
  const isStacked = height >= 40 && (width < 260 || title.length + detail.length > 36);

  return (
    <Tap
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.block, filledWith(soft), width < NARROW && styles.tight, frame]}
    >
      {height >= 13 && width >= 30 && (
        <>
          {ride ? (
            <LineBadge ride={ride} size={isSlim ? 13 : 20} />
          ) : (
            <Icon
              name={isPrep ? 'hanger' : MODE_ICONS[plan.occurrence.choices.mode]}
              size={isSlim ? 13 : 18}
              color={text}
            />
          )}
          {width >= NARROW && (
            <View style={[styles.texts, !isStacked && styles.inline]}>
              <Text
                variant={isSlim ? 'tiny' : 'label'}
                color={text}
                numberOfLines={1}
                style={styles.title}
              >
                {title}
              </Text>
              {(isStacked || width >= 200) && (
                <Text
                  variant={isSlim ? 'tiny' : 'caption'}
                  color={text}
                  numberOfLines={1}
                  style={styles.detail}
                >
                  {detail}
                </Text>
              )}
            </View>
          )}
        </>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 12,
    borderRadius: 14,
    overflow: 'hidden',
  },
  tight: { justifyContent: 'center', paddingHorizontal: 0 },
  texts: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  title: { flexShrink: 0, maxWidth: '100%' },
  detail: { flexShrink: 1 },
});
