import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScaleThatFits } from '@/theme/room';
import { usePalette, useTextStyle } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LONG_TITLE = 24;
/** The screen width at which a date and its hours stay on one line. */
const DATE_WIDTH = 230;

interface Props {
  title: string;
  /** One with no text is left out. */
  facts: [icon: IconName, text: string][];
}

/** An appointment's title in a hero, with its time, place and repeat under it. */
export function HeroFacts({ title, facts }: Props): ReactNode {
  const { header } = usePalette();
  const maxScale = useScaleThatFits(DATE_WIDTH);
  const { lineHeight } = useTextStyle('body', maxScale);
  const isLong = title.length > LONG_TITLE;
  return (
    <>
      <Text
        variant={isLong ? 'title' : 'display'}
        maxScale={isLong ? 1.3 : undefined}
        role="heading"
        color={header.text}
      >
        {title}
      </Text>
      {facts
        .filter(([, text]) => text)
        .map(([icon, text]) => (
          <View key={icon} style={styles.fact}>
            <View style={[styles.icon, { height: lineHeight }]}>
              <Icon name={icon} size={17} color={header.muted} />
            </View>
            <Text color={header.muted} maxScale={maxScale} style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.sm, marginTop: 3 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
