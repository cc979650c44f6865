import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { InvitationRow } from '@/features/sharing';
import type { Contact } from '@/services/friends/friends';
import { useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';
import type { ListItem } from '../hooks/useListItems';
import { ContactRow } from './ContactRow';

interface Props {
  item: ListItem;
  onManage(contact: Contact): void;
}

/** A slice of a card. Slices are outlined, since a shadow would show the joins. */
export function ListPiece({ item, onManage }: Props): ReactNode {
  const { t } = useWords();
  const { surface, border, dark } = usePalette();
  const colors = { backgroundColor: surface, borderColor: dark ? surface : border };
  const end = (item.kind === 'top' || item.kind === 'bottom') && styles[item.kind];
  return (
    <View style={[styles.piece, colors, end]}>
      {item.kind === 'top' && (
        <Text variant="heading" role="heading">
          {t(`friends.section.${item.section}`)}{' '}
          <Text variant="strong" muted>
            {item.count}
          </Text>
        </Text>
      )}
      {item.kind === 'invitation' && <InvitationRow occurrence={item.occurrence} />}
      {item.kind === 'contact' && <ContactRow contact={item.contact} onManage={onManage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: {
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {
    paddingTop: space.lg,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  bottom: {
    height: radius.md,
    marginBottom: space.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
});
