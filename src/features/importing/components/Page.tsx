import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { TitleBar } from '@/components/Headers';
import { Screen } from '@/components/Screen';

interface Props {
  title: string;
  /** The page's main button. */
  action?: ComponentProps<typeof Button>;
  scroll?: boolean;
  children?: ReactNode;
}

export function Page({ title, action, ...screen }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      header={<TitleBar title={title} onBack={navigation.goBack} />}
      footer={action && <Button style={styles.action} {...action} />}
      {...screen}
    />
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
