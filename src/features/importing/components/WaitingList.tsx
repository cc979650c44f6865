import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Loading';
import { Text } from '@/components/Text';
import { locationQueries } from '@/domain/importing/locations';
import type { Waiting } from '@/domain/importing/waiting';
import type { Place } from '@/domain/place';
import { PlacePicker } from '@/features/places';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { useWaiting } from '../hooks/useWaiting';
import { Page } from './Page';
import { WaitingCard } from './WaitingCard';

export function WaitingList(): ReactNode {
  const { t, name } = useWords();
  const { importing, recentPlaces, track } = useCore();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast();
  const all = useWaiting();
  const [showsHidden, setShowsHidden] = useState(false);
  const [asking, setAsking] = useState<Waiting>();
  const hidden = all?.filter((it) => it.hidden) ?? [];
  const shown = [...(all?.filter((it) => !it.hidden) ?? []), ...(showsHidden ? hidden : [])];

  async function choose({ placeKey }: Waiting, place: Place): Promise<void> {
    await importing.decide(placeKey, { place, hidden: false });
    toast({ text: t('importing.waiting.placed', { place: name(place) }) });
    await recentPlaces.remember(place);
  }

  const revealButton =
    hidden.length > 0 && !showsHidden ? (
      <Button
        compact
        kind="plain"
        label={t('importing.waiting.showHidden', { count: hidden.length })}
        onPress={() => setShowsHidden(true)}
      />
    ) : null;

  return (
    <Page title={t('importing.waiting.title')} scroll={shown.length === 0}>
      {!all && <Skeleton height={140} />}
      {all && shown.length === 0 && (
        <EmptyState
          tone="success"
          icon="map-marker-check"
          title={t('importing.waiting.emptyTitle')}
          text={t('importing.waiting.emptyText')}
        >
          {revealButton}
        </EmptyState>
      )}
      {shown.length > 0 && (
        <FlashList
          data={shown}
          keyExtractor={({ placeKey }) => placeKey}
          renderItem={({ item }) => (
            <WaitingCard
              waiting={item}
              onChoose={() => setAsking(item)}
              onHide={() =>
                void track(importing.decide(item.placeKey, { place: null, hidden: true }))
              }
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.md + bottom }}
          ListHeaderComponent={
            <Text muted style={{ paddingVertical: space.md }}>
              {t('importing.waiting.intro')}
            </Text>
          }
          ListFooterComponent={revealButton}
        />
      )}
      {asking && (
        <PlacePicker
          offersHome
          title={t('importing.waiting.choose')}
          initialQuery={locationQueries(asking.event.location)[0]}
          onPick={(place) => void track(choose(asking, place))}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Page>
  );
}
