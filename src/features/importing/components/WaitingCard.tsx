import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Waiting } from '@/domain/importing/waiting';
import { useWords } from '@/stores/hooks';
import { space } from '@/theme/tokens';
import { useWhenText } from '../hooks/useWhenText';

interface Props {
  waiting: Waiting;
  onChoose(): void;
  onHide(): void;
}

export function WaitingCard({
  waiting: { event, start, count, hidden, moved },
  onChoose,
  onHide,
}: Props): ReactNode {
  const { t } = useWords();
  const { title, location } = event;
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="strong">
          {count > 1 ? t('importing.waiting.andMore', { title, count: count - 1 }) : title}
        </Text>
        <Text variant="caption">{useWhenText(event, start)}</Text>
        <Text variant="caption" muted numberOfLines={3}>
          {location || t('importing.waiting.noLocation')}
        </Text>
      </View>
      {moved && (
        <Notice tone="warning" icon="map-marker-alert" text={t('importing.waiting.moved')} />
      )}
      <View style={styles.buttons}>
        <Button
          compact
          kind="soft"
          icon="magnify"
          label={t('importing.waiting.choose')}
          aria-label={t('importing.waiting.chooseFor', { title })}
          style={styles.main}
          onPress={onChoose}
        />
        {!hidden && (
          <Button
            compact
            kind="secondary"
            label={t('importing.waiting.hide')}
            aria-label={t('importing.waiting.hideFor', { title })}
            style={styles.other}
            onPress={onHide}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  texts: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 3 },
  other: { flexGrow: 1 },
});
