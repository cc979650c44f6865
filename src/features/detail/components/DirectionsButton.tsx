import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { directionLinks, MAP_APPS, type MapApp } from '@/domain/directions';
import type { Plan } from '@/domain/plan';
import { useNextStatus } from '@/features/trip';
import { useCore, useWords } from '@/stores/hooks';
import { useTextRoom } from '@/theme/room';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';

const ROOM_FOR_TWO_LABELS = 350;

/** Where there is little room, it gives up its label to stay on one line with the status button. */
export function DirectionsButton({ plan }: { plan: Plan }): ReactNode {
  const { platform, track } = useCore();
  const { t } = useWords();
  const { sunken } = usePalette();
  const { occurrence } = plan;
  const nextStatus = useNextStatus(plan);
  const isCramped = useTextRoom() < ROOM_FOR_TWO_LABELS && !!nextStatus;
  const [isChoosing, setChoosing] = useState(false);
  const button = {
    icon: 'navigation-variant-outline',
    label: t('detail.directions'),
    onPress: () => setChoosing(true),
  } as const;

  function open(app: MapApp): void {
    const links = directionLinks(app, occurrence.place, occurrence.choices.mode, platform.os);
    setChoosing(false);
    void track(
      platform.linking.openURL(links.app).catch(() => platform.linking.openURL(links.withoutApp)),
    );
  }

  return (
    <>
      {isCramped ? (
        <View style={[styles.square, { backgroundColor: sunken }]}>
          <IconButton {...button} />
        </View>
      ) : (
        <Button kind="secondary" style={styles.button} {...button} />
      )}
      {isChoosing && (
        <Sheet title={t('detail.openIn')} onClose={() => setChoosing(false)}>
          {MAP_APPS.map((app) => (
            <Button
              key={app}
              kind="secondary"
              label={t(`detail.mapApp.${app}`)}
              onPress={() => open(app)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  square: { padding: space.xs, borderRadius: radius.md },
});
