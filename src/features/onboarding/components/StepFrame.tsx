import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { TitleBar } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';

export const STEPS = ['home', 'habits', 'notifications', 'location'] as const;

interface Props {
  step: (typeof STEPS)[number];
  onBack(): void;
  buttons?: ReactNode;
  children: ReactNode;
}

export function StepFrame({ step, onBack, buttons, children }: Props): ReactNode {
  const { t } = useWords();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  // The home step is a search, whose results scroll under its field.
  const isSearch = step === 'home';
  return (
    <Screen
      scroll={!isSearch}
      header={<TitleBar title={`${STEPS.indexOf(step) + 1} / ${STEPS.length}`} onBack={onBack} />}
      footer={buttons && <View style={styles.buttons}>{buttons}</View>}
    >
      <View style={[styles.intro, isSearch && styles.inset]}>
        <Text variant="display" role="heading" maxScale={isSearch ? 1 : undefined}>
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text muted maxScale={isSearch ? 1.2 : undefined}>
          {t(`onboarding.${step}.text`)}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs, paddingHorizontal: space.xs, paddingBottom: space.sm },
  inset: { paddingHorizontal: 20, paddingVertical: space.md },
  buttons: { flex: 1, gap: space.xs },
});
