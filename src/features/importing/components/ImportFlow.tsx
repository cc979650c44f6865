import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { Step } from '@/domain/importing/plan';
import { useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { useImport, type ImportSource } from '../hooks/useImport';
import { countOutcomes } from '../outcomes';
import { Page } from './Page';
import { PreviewPage } from './PreviewPage';
import { Problem } from './Problem';
import { Progress } from './Progress';
import { Tally } from './Tally';

function DonePage({ steps }: { steps: Step[] }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const counts = countOutcomes(steps);
  return (
    <Page
      title={t('importing.preview.import')}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    >
      <EmptyState
        tone="success"
        icon="calendar-check"
        title={t('importing.done.title')}
        text={t(counts.waiting ? 'importing.done.textWaiting' : 'importing.done.text')}
      >
        <Tally center counts={counts} />
        {!!counts.waiting && (
          <Button
            kind="soft"
            icon="map-marker"
            label={t('importing.waiting.open')}
            style={{ marginTop: space.lg }}
            onPress={() => navigation.navigate('Import', { show: 'waiting' })}
          />
        )}
      </EmptyState>
    </Page>
  );
}

interface Props {
  source: ImportSource;
  /** Lets the user choose again when the source cannot be read. */
  remedy: { label: string; onPress(): unknown };
}

/** From reading a source, through its preview, to the result. */
export function ImportFlow({ source, remedy }: Props): ReactNode {
  const { t } = useWords();
  const { stage, apply } = useImport(source);
  if (stage.name === 'preview')
    return (
      <PreviewPage
        preview={stage.preview}
        onConfirm={(restore) => void apply(stage.preview, restore)}
      />
    );
  if (stage.name === 'done') return <DonePage steps={stage.steps} />;
  return (
    <Page title={t('importing.preview.import')}>
      {stage.name === 'failed' ? (
        <Problem error={stage.error} remedy={remedy} />
      ) : (
        <Progress label={t(`importing.${stage.name}`)} share={stage.share} />
      )}
    </Page>
  );
}
