import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { useAction } from '@/features/account';
import { friendCodeIn } from '@/services/friends/links';
import { useToast, useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { useAddFriend } from '../hooks/useAddFriend';

/** Room for a whole pasted message. */
const MAX_LENGTH = 300;

export function AddFriendField(): ReactNode {
  const { t } = useWords();
  const toast = useToast();
  const addFriend = useAddFriend();
  const [typed, setTyped] = useState('');
  const [mistake, setMistake] = useState<string>();

  const add = useAction(async () => {
    const code = friendCodeIn(typed);
    if (!code) return setMistake(t('friends.add.malformed'));
    const { isAdded, text } = await addFriend(code);
    if (!isAdded) return setMistake(text);
    setTyped('');
    setMistake(undefined);
    toast({ text });
  }, 'inline');

  return (
    <Field
      raised
      icon="account-plus-outline"
      label={t('friends.add.label')}
      placeholder={t('friends.add.hint')}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        setMistake(undefined);
        if (add.problem) add.reset();
      }}
      onSubmitEditing={() => add.busy || add.run()}
      maxLength={MAX_LENGTH}
      keyboardType="ascii-capable"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="send"
      error={add.problem ?? mistake}
      trailing={
        <Button
          compact
          label={t('common.add')}
          aria-label={t('friends.add.button')}
          busy={add.busy}
          onPress={add.run}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { margin: space.xs, borderRadius: space.md } });
