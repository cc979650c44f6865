import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FoundPlace } from '@/api/schemas/places';
import type { IconName } from '@/components/Icon';
import { LineBadge } from '@/components/LineBadge';
import { Row } from '@/components/Row';
import type { Place } from '@/domain/place';
import { useWords } from '@/stores/hooks';
import { useFontScale } from '@/theme/ThemeProvider';

const KIND_ICONS: Record<FoundPlace['kind'], IconName> = {
  station: 'subway-variant',
  area: 'map-outline',
  address: 'sign-direction',
  school: 'school-outline',
  clinic: 'hospital-box-outline',
  apartment: 'office-building-outline',
  food: 'silverware-fork-knife',
  shop: 'shopping-outline',
  landmark: 'star-outline',
  other: 'map-marker-outline',
};

interface Props {
  /** One with no kind is a recent place. */
  place: Place & Partial<FoundPlace>;
  onPress(): void;
}

export function PlaceRow({ place, onPress }: Props): ReactNode {
  const words = useWords();
  const badgeSize = 10 + 10 * useFontScale();
  const title = words.name(place);
  // An English reader still needs the Korean name, to match the signs.
  const subtitle = [title !== place.name && place.name, words.address(place)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      icon={place.kind ? KIND_ICONS[place.kind] : 'history'}
      title={title}
      subtitle={subtitle}
      chevron={false}
      onPress={onPress}
    >
      {!!place.lines?.length && (
        <View role="img" aria-label={place.lines.map(words.name).join(', ')} style={styles.lines}>
          {place.lines.map(({ name, color }) => (
            <LineBadge key={name} size={badgeSize} ride={{ kind: 'rail', line: name, color }} />
          ))}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ lines: { flexDirection: 'row', gap: 3 } });
