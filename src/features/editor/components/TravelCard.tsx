import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { MinutesStepper } from '@/components/choices/MinutesStepper';
import { ModeTiles } from '@/components/choices/Tiles';
import { CaveatNotice } from '@/components/PlanNotices';
import { Row, RowGroup, SwitchRow } from '@/components/Row';
import { MAX_TRAVEL_MINUTES } from '@/domain/appointment';
import { originText } from '@/i18n/trips';
import { useWords } from '@/stores/hooks';
import type { DraftForm } from '../hooks/useDraft';
import { useModeMinutes } from '../hooks/useModeMinutes';
import { DraftError } from './DraftError';

export function TravelCard({
  form: { draft, plan, errors, choose },
}: {
  form: DraftForm;
}): ReactNode {
  const words = useWords();
  const minutesBy = useModeMinutes(plan);
  const { t } = words;
  const origin = plan ? originText(plan, words) : t('common.homeInSentence');
  const type = (minutes: number): void =>
    choose({ typedTravel: plan ? { minutes, path: plan.path } : null });
  return (
    <Card
      title={t('common.gettingThere')}
      accessory={
        <Chip
          icon={plan?.fromHome === false ? 'map-marker' : 'home-outline'}
          label={t('editor.from', { origin })}
        />
      }
    >
      <ModeTiles
        value={draft.choices.mode}
        onChange={(mode) => choose({ mode })}
        captionOf={minutesBy}
      />
      {plan && <CaveatNotice plan={plan} />}
      {plan && (
        <RowGroup>
          <SwitchRow
            icon="pencil-outline"
            title={t('editor.ownMinutes')}
            value={plan.source === 'typed'}
            onChange={(isOn) =>
              isOn
                ? type(Math.min(plan.travelMinutes, MAX_TRAVEL_MINUTES))
                : choose({ typedTravel: null })
            }
          />
          {plan.source === 'typed' && (
            <Row icon="timer-outline" title={t('editor.travelTime')}>
              <MinutesStepper
                label={t('editor.travelTime')}
                value={plan.travelMinutes}
                max={MAX_TRAVEL_MINUTES}
                onChange={type}
              />
            </Row>
          )}
          <DraftError code={errors.travel} />
        </RowGroup>
      )}
    </Card>
  );
}
