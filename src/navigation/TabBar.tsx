import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import { useWaitingCount } from '@/features/friends';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'timeline-clock-outline',
  Calendar: 'calendar-month-outline',
  Friends: 'account-multiple-outline',
  Settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWords();
  const { surface, border, accent, muted, danger } = usePalette();
  const waiting = useWaitingCount();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: surface,
          borderColor: border,
          paddingBottom: Math.max(0, insets.bottom - space.sm),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const tab = name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? accent.text : muted;
        return (
          <Tap
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tab)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: accent.soft }]}>
              <Icon name={ICONS[tab]} size={24} color={color} />
              {tab === 'Friends' && waiting > 0 && (
                <Text
                  variant="small"
                  center
                  maxScale={1}
                  color={danger.onSolid}
                  style={[styles.badge, { backgroundColor: danger.solid }]}
                >
                  {waiting}
                </Text>
              )}
            </View>
            <Text variant="small" maxScale={1.35} color={color}>
              {t(`common.tab.${tab}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  badge: {
    position: 'absolute',
    top: 0,
    right: 2,
    minWidth: 16,
    paddingHorizontal: 3,
    borderRadius: 8,
    overflow: 'hidden',
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
