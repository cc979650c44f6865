import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { TitleBar } from '@/components/Headers';
import { Skeleton } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { dayOf } from '@/domain/time';
import type { StackProps } from '@/navigation/routes';
import { readAlertHealth, sendTestAlert } from '@/services/alerts/check';
import { useCore, useWords } from '@/stores/hooks';
import { AutoStatusSheet } from '../components/AutoStatusRow';

export function AlertCheckScreen({ navigation }: StackProps<'AlertCheck'>): ReactNode {
  const { platform, permissions, device, tray, track } = useCore();
  const words = useWords();
  const granted = useStore(permissions.granted);
  const isActive = useStore(device, ({ active }) => active);
  const [isExplaining, setExplaining] = useState(false);
  // Read again whenever the user comes back from the system's settings.
  const { data: health } = useQuery({
    queryKey: ['alertHealth', granted, isActive],
    queryFn: () => readAlertHealth(platform),
    staleTime: 0,
  });

  const { t } = words;
  const openSettings = (): unknown => track(platform.linking.openSettings());
  const checks = [
    ['notifications', granted.notifications, () => track(permissions.fix('notifications'))],
    ['audible', health?.audible, openSettings],
    ['backgroundRefresh', health?.backgroundRefresh, openSettings],
    ['location', granted.location, () => track(permissions.fix('location'))],
    ['backgroundLocation', granted.backgroundLocation, () => setExplaining(true)],
  ] as const;

  function nextAlertText(): string {
    if (granted.notifications === false) return t('alerts.blocked');
    if (!health?.pending.length) return t('settings.check.none');
    const next = Math.min(...health.pending);
    const when = `${words.date(dayOf(next, words.zone), 'short')} ${words.clock(next)}`;
    return t('settings.check.next', { when });
  }

  return (
    <Screen header={<TitleBar title={t('settings.check.title')} onBack={navigation.goBack} />}>
      <Card list>
        {checks.map(([name, isOn, fix]) => {
          const title = t(`settings.check.${name}`);
          return (
            <Row key={name} title={title} subtitle={t(`settings.check.${name}Why`)}>
              {isOn === undefined && <Skeleton width={56} height={24} />}
              {isOn && <Chip tone="success" icon="check" label={t('settings.check.on')} />}
              {isOn === false && (
                <Button
                  compact
                  kind="soft"
                  label={t('settings.check.fix')}
                  aria-label={`${t('settings.check.fix')}: ${title}`}
                  onPress={fix}
                />
              )}
            </Row>
          );
        })}
      </Card>
      <Card title={t('settings.check.test')}>
        {health && <Text muted>{nextAlertText()}</Text>}
        <Button
          icon="bell-ring-outline"
          label={t('settings.check.send')}
          disabled={!granted.notifications}
          onPress={() => track(sendTestAlert(tray, words))}
        />
      </Card>
      <Notice
        icon="lightbulb-outline"
        text={t(`settings.check.tip.${platform.os}`, {
          maker: platform.device.manufacturer ?? 'Android',
        })}
        actions={[{ label: t('places.openSettings'), onPress: openSettings }]}
      />
      {isExplaining && <AutoStatusSheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
}
