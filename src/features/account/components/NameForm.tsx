import { useState, type ReactNode } from 'react';
import { displayNameSchema, MAX_DISPLAY_NAME } from '@/api/schemas/social';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useCore, useWords } from '@/stores/hooks';
import { useAction } from '../hooks/useAction';
import { useSession } from '../hooks/useSession';

export function NameForm({ onSaved }: { onSaved?(): void }): ReactNode {
  const { social } = useCore();
  const { t } = useWords();
  const { profile } = useSession();
  const [name, setName] = useState(profile?.displayName ?? '');
  const [isChecked, setChecked] = useState(false);
  const save = useAction(() => social.profile.setName(name).then(onSaved), 'inline');

  const isValid = displayNameSchema.safeParse(name).success;
  const mistake = name.trim()
    ? t('account.name.tooLong', { max: MAX_DISPLAY_NAME })
    : t('account.name.missing');
  function submit(): void {
    setChecked(true);
    if (isValid && !save.busy) save.run();
  }

  return (
    <>
      <Field
        icon="account-outline"
        label={t('account.name.label')}
        placeholder={t('account.name.hint')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
        error={isChecked && !isValid ? mistake : save.problem}
      />
      <Button
        label={t(profile ? 'common.save' : 'account.name.next')}
        busy={save.busy}
        onPress={submit}
      />
    </>
  );
}

export function NameSheet({ onSaved, onClose }: { onSaved?(): void; onClose(): void }): ReactNode {
  const { t } = useWords();
  return (
    <Sheet title={t('account.name.ask')} text={t('account.name.why')} onClose={onClose}>
      <NameForm onSaved={onSaved} />
    </Sheet>
  );
}
