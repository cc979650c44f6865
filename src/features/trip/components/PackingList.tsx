import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Press';
import { Text } from '@/components/Text';
import type { Plan } from '@/domain/plan';
import { useCore, useWords } from '@/stores/hooks';
import { useProgress } from '@/stores/planHooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space, TARGET } from '@/theme/tokens';
import { ThingInput } from './ThingInput';

export function PackingList({ plan }: { plan: Plan }): ReactNode {
  const { appointments, statuses, track } = useCore();
  const { t } = useWords();
  const { accent } = usePalette();
  const { occurrence } = plan;
  const { bring } = occurrence.choices;
  const progress = useProgress(occurrence.id);
  const packed = bring.filter((thing) => progress?.packed.includes(thing));
  return (
    <Card
      title={t('common.bring')}
      accessory={bring.length > 0 && <Text muted>{`${packed.length}/${bring.length}`}</Text>}
    >
      {bring.map((thing) => {
        const checked = packed.includes(thing);
        return (
          <Tap
            key={thing}
            role="checkbox"
            aria-checked={checked}
            onPress={() => track(statuses.setPacked(plan, thing, !checked))}
            style={styles.thing}
          >
            <Icon
              name={checked ? 'check-circle' : 'circle-outline'}
              size={26}
              color={checked ? accent.solid : undefined}
            />
            <Text variant="strong" muted={checked} style={[styles.name, checked && styles.packed]}>
              {thing}
            </Text>
          </Tap>
        );
      })}
      <ThingInput
        things={bring}
        onChange={(things) => track(appointments.choose(occurrence, { bring: things }, 'this'))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thing: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginVertical: -6,
  },
  name: { flex: 1, paddingVertical: 6 },
  packed: { textDecorationLine: 'line-through' },
});
