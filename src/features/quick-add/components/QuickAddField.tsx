import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Field } from '@/components/Field';
import { MAX_LINE_LENGTH } from '@/domain/quickAdd/parse';
import { PlacePicker } from '@/features/places';
import { useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { useQuickAdd, type QuickAddProps } from '../hooks/useQuickAdd';
import { Readings } from './Readings';

/** One typed or pasted line that fills the form under it. */
export function QuickAddField(props: QuickAddProps): ReactNode {
  const { t } = useWords();
  const { text, setText, line, place, choosePlace } = useQuickAdd(props);
  const [isPicking, setPicking] = useState(false);
  const isTooLong = text.length > MAX_LINE_LENGTH;
  const isPlaceInDoubt = typeof place === 'object' ? !place.sure : !!place && place !== 'searching';

  return (
    <View style={styles.stack}>
      <Field
        raised
        icon="auto-fix"
        label={t('quickAdd.label')}
        placeholder={t('quickAdd.placeholder')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        returnKeyType="done"
        error={isTooLong ? t('quickAdd.tooLong', { length: MAX_LINE_LENGTH }) : undefined}
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle-outline"
              size={20}
              label={t('quickAdd.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
      {Object.values(line).some(Boolean) && <Readings line={line} place={place} />}
      {isPlaceInDoubt && (
        <Button
          compact
          kind="soft"
          icon="magnify"
          label={t('quickAdd.choosePlace')}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <PlacePicker
          title={t('quickAdd.choosePlace')}
          initialQuery={line.placeQuery?.value}
          onPick={choosePlace}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
