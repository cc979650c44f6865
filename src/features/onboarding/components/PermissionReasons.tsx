import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useWords } from '@/stores/hooks';

const REASONS = {
  notifications: [
    ['night', 'weather-night'],
    ['prep', 'hanger'],
    ['five', 'bell-outline'],
    ['leave', 'door-open'],
  ],
  location: [
    ['pick', 'crosshairs-gps'],
    ['auto', 'map-marker-radius-outline'],
    ['private', 'lock-outline'],
  ],
} as const;

export function PermissionReasons({ permission }: { permission: keyof typeof REASONS }): ReactNode {
  const { t } = useWords();
  return (
    <Card>
      {REASONS[permission].map(([reason, icon]) => (
        <Row
          key={reason}
          icon={icon}
          title={t(`onboarding.reason.${reason}`)}
          subtitle={t(`onboarding.reason.${reason}Text`)}
        />
      ))}
    </Card>
  );
}
