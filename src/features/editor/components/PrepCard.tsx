import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { MinutesStepper } from '@/components/choices/MinutesStepper';
import { LevelTiles } from '@/components/choices/Tiles';
import { Field } from '@/components/Field';
import { RowGroup, SwitchRow } from '@/components/Row';
import { MAX_PREP_MINUTES } from '@/domain/appointment';
import { parseThings } from '@/domain/draft';
import { useSettings, useWords } from '@/stores/hooks';
import type { DraftForm } from '../hooks/useDraft';
import { DraftError } from './DraftError';

export function PrepCard({
  form: { draft, plan, errors, choose },
}: {
  form: DraftForm;
}): ReactNode {
  const { t } = useWords();
  const { levelMinutes } = useSettings();
  const { level, prepMinutes, alreadyOut, bring } = draft.choices;
  const [things, setThings] = useState(bring.join(', '));
  const isAway = plan?.fromHome === false;
  const prepares = !(isAway && alreadyOut);
  return (
    <Card
      title={t('common.gettingReady')}
      accessory={
        prepares && (
          <MinutesStepper
            label={t('editor.prepMinutes')}
            value={prepMinutes ?? levelMinutes[level]}
            max={MAX_PREP_MINUTES}
            onChange={(minutes) => choose({ prepMinutes: minutes })}
          />
        )
      }
    >
      <DraftError code={errors.prep} />
      {isAway && (
        <RowGroup>
          <SwitchRow
            icon="shoe-sneaker"
            title={t('editor.alreadyOut')}
            subtitle={t('editor.alreadyOutHint')}
            value={alreadyOut}
            onChange={(isOn) => choose({ alreadyOut: isOn })}
          />
        </RowGroup>
      )}
      {prepares && (
        <LevelTiles
          value={level}
          onChange={(chosen) => choose({ level: chosen, prepMinutes: null })}
        />
      )}
      <Field
        icon="bag-personal-outline"
        label={t('common.bring')}
        placeholder={t('editor.bringHint')}
        value={things}
        error={errors.bring && t(`editor.error.${errors.bring}`)}
        onChangeText={(text) => {
          setThings(text);
          choose({ bring: parseThings(text) });
        }}
      />
    </Card>
  );
}
