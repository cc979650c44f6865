import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Skeleton } from '@/components/Loading';
import { SwitchRow, useHasRoomForRowIcon } from '@/components/Row';
import { Text } from '@/components/Text';
import { ImportRefusal } from '@/domain/importing/limits';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { useCalendarAccess } from '../hooks/useCalendarAccess';
import { ImportFlow } from './ImportFlow';
import { Page } from './Page';
import { Problem } from './Problem';

export function CalendarChooser(): ReactNode {
  const { t } = useWords();
  const { importing, track } = useCore();
  const navigation = useNavigation();
  const toast = useToast();
  const showsColors = useHasRoomForRowIcon();
  const followed = useStore(importing.calendars.followed);
  const [chosen, setChosen] = useState(followed);
  const [isConfirmed, setConfirmed] = useState(false);

  const {
    mutate: list,
    data: calendars,
    error,
  } = useMutation({ mutationFn: importing.calendars.list });
  const isAllowedSince = useCalendarAccess() && error instanceof ImportRefusal;
  useEffect(() => list(), [list]);
  useEffect(() => {
    if (isAllowedSince) list();
  }, [isAllowedSince, list]);

  async function stop(): Promise<void> {
    if (!(await track(importing.calendars.follow([])))) return;
    toast({ text: t('importing.calendars.stopped') });
    navigation.goBack();
  }

  const title = t('importing.calendars.title');
  if (isConfirmed)
    return (
      <ImportFlow
        source={chosen}
        remedy={{ label: t('common.retry'), onPress: () => setConfirmed(false) }}
      />
    );
  if (!calendars?.length) {
    return (
      <Page title={title}>
        {error && (
          <Problem error={error} remedy={{ label: t('common.retry'), onPress: () => list() }} />
        )}
        {calendars && (
          <EmptyState
            icon="calendar-blank"
            title={t('importing.calendars.noneTitle')}
            text={t('importing.calendars.noneText')}
          />
        )}
        {!error && !calendars && <Skeleton height={160} />}
      </Page>
    );
  }

  const hasChoice = calendars.some(({ id }) => chosen.includes(id));
  return (
    <Page
      title={title}
      action={
        !hasChoice && followed.length > 0
          ? { label: t('importing.calendars.stop'), kind: 'secondary', onPress: stop }
          : {
              label: t('importing.calendars.next'),
              disabled: !hasChoice,
              onPress: () => setConfirmed(true),
            }
      }
    >
      <Text muted>{t('importing.calendars.intro')}</Text>
      <Card list>
        {calendars.map(({ id, title: name, color }) => (
          <SwitchRow
            key={id}
            title={name}
            leading={showsColors && <Icon name="circle" size={16} color={color} />}
            value={chosen.includes(id)}
            onChange={(isOn) =>
              setChosen(isOn ? [...chosen, id] : chosen.filter((it) => it !== id))
            }
          />
        ))}
      </Card>
      {followed.length > 0 && (
        <Text variant="caption" muted>
          {t('importing.calendars.kept')}
        </Text>
      )}
    </Page>
  );
}
