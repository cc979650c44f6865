import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Step } from '@/domain/importing/plan';
import { nextStart } from '@/domain/importing/waiting';
import { instantAt, type Instant } from '@/domain/time';
import type { Preview } from '@/services/importing/importing';
import { useCore, useOnline, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { countOutcomes } from '../outcomes';
import { Page } from './Page';
import { PreviewNotices } from './PreviewNotices';
import { PreviewRow, type PreviewEntry } from './PreviewRow';
import { Tally } from './Tally';

/** What would change comes first, soonest at the top. */
function entriesOf(steps: Step[], now: Instant): PreviewEntry[] {
  const rank = ({ outcome }: PreviewEntry): number => Number(outcome === 'unchanged');
  return steps
    .flatMap(({ outcome, event, place }) => {
      const { when, repeat } = event;
      const start =
        (repeat && nextStart(event, now)) ?? instantAt(when.day, when.startMinute, when.zone);
      return outcome ? { outcome, event, place, start } : [];
    })
    .sort((a, b) => rank(a) - rank(b) || a.start - b.start);
}

interface Props {
  preview: Preview;
  onConfirm(restore: boolean): void;
}

export function PreviewPage({
  preview: { batch, steps, calendarIds },
  onConfirm,
}: Props): ReactNode {
  const { t } = useWords();
  const { clock } = useCore().platform;
  const navigation = useNavigation();
  const online = useOnline();
  const [restore, setRestore] = useState(false);
  const entries = useMemo(() => entriesOf(steps, clock.now()), [steps, clock]);
  const counts = useMemo(() => countOutcomes(steps), [steps]);
  const changesAnything = steps.some(
    ({ outcome, write, links }) => outcome && (write || links.length > 0),
  );

  const summary = (
    <View style={styles.summary}>
      {entries.length > 0 && (
        <Card>
          <Tally counts={counts} />
          {!changesAnything && (
            <Text variant="caption" muted>
              {t('importing.preview.upToDate')}
            </Text>
          )}
          {!!counts.waiting && (
            <Text variant="caption" muted>
              {t(online ? 'importing.preview.waiting' : 'importing.preview.offline')}
            </Text>
          )}
          {!!counts.deleted && (
            <SwitchRow
              title={t('importing.preview.restore')}
              value={restore}
              onChange={setRestore}
            />
          )}
        </Card>
      )}
      <PreviewNotices batch={batch} />
    </View>
  );

  return (
    <Page
      title={t('importing.preview.title')}
      scroll={false}
      action={
        // An empty calendar can still be followed.
        changesAnything || restore || calendarIds
          ? { label: t('importing.preview.import'), onPress: () => onConfirm(restore) }
          : { label: t('common.close'), kind: 'secondary', onPress: navigation.goBack }
      }
    >
      <FlashList
        tabIndex={0}
        data={entries}
        renderItem={({ item }) => <PreviewRow {...item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank"
            title={t('importing.preview.nothingTitle')}
            text={t('importing.preview.nothingText')}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.md },
  summary: { gap: space.sm, paddingVertical: space.md },
});
