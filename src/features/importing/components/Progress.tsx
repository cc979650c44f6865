import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { usePalette } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

export function Progress({ label, share }: { label: string; share: number }): ReactNode {
  const { accent, border } = usePalette();
  const percent = Math.round(share * 100);
  return (
    <EmptyState icon="calendar-import" title={label} text={`${percent}%`}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: border }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent.solid }]} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ bar: { width: 220, height: 8, borderRadius: radius.pill } });
