import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LevelTiles, ModeTiles } from '@/components/choices/Tiles';
import { Screen } from '@/components/Screen';
import type { Choices } from '@/domain/appointment';
import type { Occurrence } from '@/domain/occurrences';
import type { Mode } from '@/domain/travel';
import { useWords } from '@/stores/hooks';
import { usePreview } from '../hooks/usePreview';
import { InvitationHero } from './InvitationHero';
import { PlanPreview } from './PlanPreview';

interface Props {
  occurrence: Occurrence;
  onAccept(choices: Partial<Choices>): void;
  onDecline(): void;
  onBack(): void;
}

export function OpenInvitation({ occurrence, onAccept, onDecline, onBack }: Props): ReactNode {
  const { t, duration } = useWords();
  const [mode, setMode] = useState(occurrence.choices.mode);
  const [level, setLevel] = useState(occurrence.choices.level);
  const previewOf = usePreview(occurrence, level);
  const { plan, isLoading } = previewOf(mode);

  function minutesBy(other: Mode): string | null | undefined {
    const preview = previewOf(other);
    return preview.isLoading ? null : preview.plan && duration(preview.plan.travelMinutes);
  }

  return (
    <Screen
      hero={<InvitationHero occurrence={occurrence} onBack={onBack} />}
      footer={
        <>
          <Button
            kind="secondary"
            label={t('friends.action.decline')}
            onPress={onDecline}
            style={styles.decline}
          />
          <Button
            label={t('friends.action.accept')}
            onPress={() => onAccept({ mode, level })}
            style={styles.accept}
          />
        </>
      }
    >
      {plan && <PlanPreview plan={plan} isLoading={isLoading} />}
      <Card title={t('common.gettingThere')}>
        <ModeTiles value={mode} onChange={setMode} captionOf={minutesBy} />
      </Card>
      <Card title={t('common.gettingReady')}>
        <LevelTiles value={level} onChange={setLevel} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ decline: { flexGrow: 1 }, accept: { flexGrow: 3 } });
