import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '@/api/schemas/places';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { SkeletonCard } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { isSameEntry, placeSchema, type Place } from '@/domain/place';
import { useSettings, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { CurrentLocation } from './CurrentLocation';
import { PlaceRow } from './PlaceRow';

export interface PlaceSearchProps {
  initialQuery?: string;
  offersHome?: boolean;
  onPick(place: Place): void;
}

export function PlaceSearch({
  initialQuery = '',
  offersHome,
  onPick,
}: PlaceSearchProps): ReactNode {
  const { t, name } = useWords();
  const { home } = useSettings();
  const [text, setText] = useState(initialQuery.slice(0, MAX_QUERY_LENGTH));
  const [ownName, setOwnName] = useState<string>();
  const { recent, found, state, retry } = usePlaceSearch(text);
  const query = text.trim();
  const unseen = found.filter((place) => !recent.some((it) => isSameEntry(it, place)));

  function pick(place: Place): void {
    const renamed = ownName && {
      name: ownName,
      nameEn: undefined,
      address: place.address || place.name,
    };
    onPick(placeSchema.parse({ ...place, ...renamed }));
  }

  function keepOwnName(): void {
    setOwnName(query);
    setText('');
  }

  const list = (title: string, places: Place[]): ReactNode =>
    places.length > 0 && (
      <Card list title={title}>
        {places.map((place, index) => (
          <PlaceRow key={index} place={place} onPress={() => pick(place)} />
        ))}
      </Card>
    );

  return (
    <View style={styles.search}>
      <View style={styles.field}>
        <Field
          raised
          autoFocus
          icon="magnify"
          label={t('places.search')}
          placeholder={t('places.hint')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                size={18}
                label={t('places.clear')}
                onPress={() => setText('')}
              />
            )
          }
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {!!ownName && (
          <Notice
            tone="accent"
            icon="map-marker-plus"
            text={t('places.pickNearby', { name: ownName })}
            actions={[{ label: t('common.cancel'), onPress: () => setOwnName(undefined) }]}
          />
        )}
        {state === 'offline' && <Notice icon="cloud-off-outline" text={t('places.offline')} />}
        {state === 'failed' && (
          <Notice
            tone="warning"
            icon="cloud-alert"
            text={t('places.failed')}
            actions={[{ label: t('common.retry'), onPress: retry }]}
          />
        )}
        {state !== 'searching' && state !== 'answered' && (
          <Card list>
            <CurrentLocation onPick={pick} />
            {offersHome && home && (
              <Row
                icon="home-outline"
                title={t('common.home')}
                subtitle={name(home)}
                chevron={false}
                onPress={() => pick(home)}
              />
            )}
          </Card>
        )}
        {list(t('places.recent'), recent)}
        {list(t('places.results'), unseen)}
        {state === 'searching' && found.length === 0 && <SkeletonCard />}
        {(state === 'blank' || (state === 'answered' && found.length + recent.length === 0)) && (
          <Notice
            icon="map-search-outline"
            title={query ? t('places.nothingTitle', { query }) : t('places.coverageTitle')}
            text={t('places.coverage')}
          />
        )}
        {query !== '' && state !== 'searching' && !ownName && (
          <Card list>
            <Row
              icon="map-marker-plus-outline"
              title={t('places.ownName', { name: query })}
              subtitle={t('places.ownNameHint')}
              onPress={keepOwnName}
            />
          </Card>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  field: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  results: { gap: space.md, padding: space.lg, paddingTop: space.sm, paddingBottom: 48 },
});
