import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { TitleBar } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { PlaceSearch, type PlaceSearchProps } from './PlaceSearch';

interface Props extends PlaceSearchProps {
  title: string;
  onClose(): void;
}

/** Place search over the whole screen. Picking closes it. */
export function PlacePicker({ title, onClose, onPick, ...search }: Props): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen scroll={false} header={<TitleBar closes title={title} onBack={onClose} />}>
        <PlaceSearch
          {...search}
          onPick={(place) => {
            onPick(place);
            onClose();
          }}
        />
      </Screen>
    </Modal>
  );
}
