import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Input } from '@/components/Field';
import { useWords } from '@/stores/hooks';
import type { DraftForm } from '../hooks/useDraft';
import { DraftError } from './DraftError';
import { PlaceField } from './PlaceField';
import { RepeatFields } from './RepeatFields';
import { WhenFields } from './WhenFields';

export function EventCard({ form }: { form: DraftForm }): ReactNode {
  const { t } = useWords();
  return (
    <Card list>
      <Input
        variant="title"
        label={t('editor.title')}
        placeholder={t('editor.titleHint')}
        value={form.draft.title}
        onChangeText={(text) => form.change({ title: text.replace(/[\r\n]+/g, ' ') })}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={styles.title}
      />
      <DraftError code={form.errors.title} />
      <PlaceField form={form} />
      <WhenFields form={form} />
      <RepeatFields form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { minHeight: 50, paddingVertical: 12 } });
