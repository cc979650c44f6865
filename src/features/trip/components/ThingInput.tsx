import { useState, type ReactNode } from 'react';
import { areThingsWithinLimits, parseThings } from '@/domain/draft';
import { useWords } from '@/stores/hooks';
import { IconButton } from '@/components/Button';
import { Field } from '@/components/Field';

/** Adds to a list of things to bring. Several can be typed at once, with commas. */
export function ThingInput({
  things,
  onChange,
}: {
  things: string[];
  onChange(things: string[]): unknown;
}): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState('');
  const together = parseThings([...things, text].join(','));
  const fits = areThingsWithinLimits(together);

  function add(): void {
    if (!fits || text.trim() === '') return;
    onChange(together);
    setText('');
  }

  return (
    <Field
      label={t('common.addThing')}
      placeholder={t('common.thingHint')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={add}
      submitBehavior="submit"
      enterKeyHint="done"
      error={fits ? undefined : t('editor.error.tooManyThings')}
      trailing={<IconButton icon="plus" size={20} label={t('common.add')} onPress={add} />}
    />
  );
}
