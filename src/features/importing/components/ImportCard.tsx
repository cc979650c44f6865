import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Spinner } from '@/components/Loading';
import { Row } from '@/components/Row';
import { useCore, useWords } from '@/stores/hooks';
import { useCalendarAccess } from '../hooks/useCalendarAccess';
import { useExport, usePickFile } from '../hooks/useFiles';
import { countEvents, useWaiting } from '../hooks/useWaiting';

export function ImportCard(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const followed = useStore(useCore().importing.calendars.followed).length;
  const isPaused = useCalendarAccess() === false;
  const waiting = useWaiting() ?? [];
  const waitingEvents = countEvents(waiting);
  const pickFile = usePickFile();
  const { exportFile, isExporting } = useExport();
  const following = isPaused
    ? t('importing.followingPaused')
    : t('importing.following', { count: followed });

  return (
    <Card list title={t('importing.title')}>
      <Row
        icon="calendar-sync"
        title={t('importing.fromPhone')}
        subtitle={followed > 0 ? following : t('importing.fromPhoneHint')}
        onPress={() => navigation.navigate('Import', { show: 'calendars' })}
      />
      <Row
        icon="tray-arrow-down"
        title={t('importing.fromFile')}
        subtitle={t('importing.fromFileHint')}
        onPress={pickFile}
      />
      {waiting.length > 0 && (
        <Row
          icon="map-marker-question"
          title={t('importing.waiting.title')}
          onPress={() => navigation.navigate('Import', { show: 'waiting' })}
        >
          {waitingEvents > 0 && <Chip tone="warning" label={String(waitingEvents)} />}
        </Row>
      )}
      <Row
        icon="tray-arrow-up"
        title={t('importing.export')}
        subtitle={t('importing.exportHint')}
        chevron={!isExporting}
        onPress={exportFile}
      >
        {isExporting && <Spinner />}
      </Row>
    </Card>
  );
}
