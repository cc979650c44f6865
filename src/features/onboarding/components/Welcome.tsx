import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Hero, HeroStatusBar } from '@/components/Headers';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SignInEntry } from '@/features/account';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';

const PROMISES = [
  { key: 'ready', icon: 'hanger', tone: 'warning' },
  { key: 'leave', icon: 'door-open', tone: 'accent' },
  { key: 'train', icon: 'subway-variant', tone: 'success' },
] as const;

export function Welcome({ onStart }: { onStart(): void }): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { header } = palette;
  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      <HeroStatusBar />
      <ScrollView
        style={styles.scroller}
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.page}
      >
        <Hero style={styles.hero}>
          <Text variant="title" color={header.muted} style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="display" role="heading" color={header.text}>
            {t('onboarding.headline')}
          </Text>
          <Text color={header.muted} style={styles.pitch}>
            {t('onboarding.pitch')}
          </Text>
          {PROMISES.map(({ key, icon, tone }, index) => (
            <Animated.View
              key={key}
              entering={FadeIn.delay(120 * index)}
              style={[
                styles.promise,
                { backgroundColor: header.glass, borderColor: header.glassBorder },
              ]}
            >
              <View style={[styles.mark, { backgroundColor: palette[tone].solid }]}>
                <Icon name={icon} size={20} color={palette[tone].onSolid} />
              </View>
              <Text variant="strong" color={header.text} style={styles.fill}>
                {t(`onboarding.promise.${key}`)}
              </Text>
            </Animated.View>
          ))}
        </Hero>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: Math.max(bottom, space.lg) }]}>
        <Button label={t('onboarding.start')} onPress={onStart} />
        <SignInEntry />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps the hero's corners when the hero is too tall for it.
  scroller: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  page: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: space.xl,
    paddingBottom: space.xxl,
  },
  name: { marginTop: space.lg },
  pitch: { marginBottom: space.lg },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  mark: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  fill: { flex: 1 },
  actions: { gap: space.xs, paddingTop: space.lg, paddingHorizontal: space.xl },
});
