import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { directionLinks, MAP_APPS, type MapApp } from '@/domain/directions';
import type { Occurrence } from '@/domain/occurrences';
import { useCore, useWords } from '@/stores/hooks';

export function DirectionsButton({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { platform, track } = useCore();
  const { t } = useWords();
  const [isChoosing, setChoosing] = useState(false);

  function open(app: MapApp): void {
    const links = directionLinks(app, occurrence.place, occurrence.choices.mode, platform.os);
    setChoosing(false);
    void track(
      platform.linking.openURL(links.app).catch(() => platform.linking.openURL(links.withoutApp)),
    );
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="navigation-variant-outline"
        label={t('detail.directions')}
        onPress={() => setChoosing(true)}
        style={styles.button}
      />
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
