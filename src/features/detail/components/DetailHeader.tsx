import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Hero } from '@/components/Headers';
import { HeroFacts } from '@/components/HeroFacts';
import type { Occurrence } from '@/domain/occurrences';
import { dayOf } from '@/domain/time';
import { dotted } from '@/i18n/dotted';
import { repeatText } from '@/i18n/repeats';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';
import { DeleteButton } from './DeleteButton';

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
  const [firstDay, lastDay] = [start, end - 1].map((instant) => dayOf(instant, words.zone));
  const when = dotted(
    words.date(firstDay, 'short'),
    `${clock(start)}–${clock(end)}`,
    lastDay !== firstDay && t('editor.endsOn', { date: words.date(lastDay, 'short') }),
  );
  const repeats = dotted(
    repeat && repeatText(repeat, words),
    repeat?.skipHolidays && t('detail.exceptHolidays'),
  );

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
      <HeroFacts
        title={title}
        facts={[
          ['clock-outline', when],
          ['map-marker-outline', words.name(place)],
          ['repeat', repeats],
        ]}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 20 },
  bar: { flexDirection: 'row', marginHorizontal: -10, marginBottom: space.xs },
  gap: { flex: 1 },
});
