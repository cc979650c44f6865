import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Hero } from '@/components/Headers';
import { HeroFacts } from '@/components/HeroFacts';
import { Text } from '@/components/Text';
import type { Occurrence } from '@/domain/occurrences';
import { dotted } from '@/i18n/dotted';
import { repeatText } from '@/i18n/repeats';
import { startText } from '@/services/friends/noticeText';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';

interface Props {
  occurrence: Occurrence;
  onBack(): void;
}

export function InvitationHero({ occurrence, onBack }: Props): ReactNode {
  const words = useWords();
  const { t, clock, name, address } = words;
  const { header } = usePalette();
  const { appointment, title, place, start, end } = occurrence;
  const { repeat } = appointment.event;
  return (
    <Hero>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color={header.text}
          onPress={onBack}
        />
        <Text variant="label" maxScale={1.4} color={header.muted} style={styles.fill}>
          {t('friends.invitation.from', { name: appointment.invite?.ownerName })}
        </Text>
      </View>
      <HeroFacts
        title={title}
        facts={[
          ['clock-outline', `${startText(start, words)}–${clock(end)}`],
          ['map-marker-outline', dotted(name(place), address(place))],
          ['repeat', repeat ? repeatText(repeat, words) : ''],
        ]}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.md },
});
