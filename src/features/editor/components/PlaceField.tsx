import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { clipText } from '@/domain/importing/text';
import { PlacePicker } from '@/features/places';
import { useCore, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import type { DraftForm } from '../hooks/useDraft';
import { DraftError } from './DraftError';

const SHORTCUTS = 6;
/** A longer name would hide that there are other shortcuts. */
const SHORTCUT_LENGTH = { ko: 12, en: 22 };

export function PlaceField({ form }: { form: DraftForm }): ReactNode {
  const words = useWords();
  const { accent } = usePalette();
  const recent = useStore(useCore().recentPlaces.store);
  const [isSearching, setSearching] = useState(false);
  const { t } = words;
  const { place } = form.draft;
  return (
    <>
      <Row
        icon="map-marker-outline"
        title={place ? words.name(place) : t('editor.choosePlace')}
        subtitle={place ? words.address(place) : undefined}
        color={place ? undefined : accent.text}
        onPress={() => setSearching(true)}
      />
      {!place && recent.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.shortcuts}
        >
          {recent.slice(0, SHORTCUTS).map((it, index) => (
            <Button
              key={index}
              compact
              kind="secondary"
              icon="history"
              label={clipText(words.name(it), SHORTCUT_LENGTH[words.language])}
              aria-label={words.name(it)}
              onPress={() => form.change({ place: it })}
            />
          ))}
        </ScrollView>
      )}
      <DraftError code={form.errors.place} />
      {isSearching && (
        <PlacePicker
          offersHome
          title={t('editor.where')}
          onPick={(picked) => form.change({ place: picked })}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  shortcuts: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
