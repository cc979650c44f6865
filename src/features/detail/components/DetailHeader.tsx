import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Hero } from '@/components/Headers';
import { Text } from '@/components/Text';
import type { Occurrence } from '@/domain/occurrences';
import { dayOf } from '@/domain/time';
import { repeatText } from '@/i18n/repeats';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { DeleteButton } from './DeleteButton';

const LONG_TITLE = 24;

export function DetailHeader({
  occurrence,
  onShare,
}: {
  occurrence: Occurrence;
  onShare(): void;
}): ReactNode {
  const navigation = useNavigation();
  const words = useWords();
  const { header } = usePalette();
  const { t, clock } = words;
  const { id, title, start, end, place, appointment } = occurrence;
  const { repeat } = appointment.event;
  const isOwn = !appointment.invite;
  return (
    <Hero style={styles.hero}>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          color={header.text}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.gap} />
        {isOwn && (
          <IconButton
            icon="share-variant-outline"
            color={header.text}
            label={t('detail.share')}
            onPress={onShare}
          />
        )}
        <IconButton
          icon="pencil-outline"
          color={header.text}
          label={t('detail.edit')}
          onPress={() => navigation.navigate('Editor', { occurrenceId: id })}
        />
        {isOwn && <DeleteButton occurrence={occurrence} onDeleted={navigation.goBack} />}
      </View>
      <Text
        variant={title.length > LONG_TITLE ? 'title' : 'display'}
        role="heading"
        color={header.text}
      >
        {title}
      </Text>
      <Text
        color={header.muted}
      >{`${words.date(dayOf(start, words.zone), 'short')} · ${clock(start)}–${clock(end)} · ${words.name(place)}`}</Text>
      {repeat && (
        <Text variant="caption" color={header.muted}>
          {repeatText(repeat, words)}
        </Text>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingBottom: 20 },
  bar: { flexDirection: 'row', marginHorizontal: -10, marginBottom: space.xs },
  gap: { flex: 1 },
});
