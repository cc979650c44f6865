import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Hero } from '@/components/Headers';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Occurrence } from '@/domain/occurrences';
import { repeatText } from '@/i18n/repeats';
import { startText } from '@/services/friends/noticeText';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { space } from '@/theme/tokens';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const { muted } = usePalette().header;
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={17} color={muted} />
      <Text color={muted} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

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
        <Text variant="label" color={header.muted} style={styles.fill}>
          {t('friends.invitation.from', { name: appointment.invite?.ownerName })}
        </Text>
      </View>
      <Text variant="display" role="heading" color={header.text}>
        {title}
      </Text>
      <Fact icon="clock-outline" text={`${startText(start, words)}–${clock(end)}`} />
      <Fact
        icon="map-marker-outline"
        text={[name(place), address(place)].filter(Boolean).join(' · ')}
      />
      {repeat && <Fact icon="repeat" text={repeatText(repeat, words)} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
});
