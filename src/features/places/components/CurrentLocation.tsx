import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Spinner } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import type { Place } from '@/domain/place';
import { currentPlace } from '@/services/location/currentPlace';
import { useCore, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';

export function CurrentLocation({ onPick }: { onPick(place: Place): void }): ReactNode {
  const core = useCore();
  const { t } = useWords();
  const { accent } = usePalette();
  const locating = useMutation({
    mutationFn: async () =>
      (await core.permissions.request('location')) ? currentPlace(core) : null,
  });
  return (
    <>
      <Row
        icon="crosshairs-gps"
        color={accent.text}
        title={t(locating.isPending ? 'places.locating' : 'places.current')}
        chevron={false}
        onPress={() => locating.mutate(undefined, { onSuccess: (place) => place && onPick(place) })}
      >
        {locating.isPending && <Spinner />}
      </Row>
      {locating.isError && (
        <Notice tone="warning" icon="crosshairs-off" text={t('places.locationFailed')} />
      )}
      {locating.data === null && (
        <Notice
          tone="warning"
          icon="crosshairs-off"
          text={t('places.locationDenied')}
          actions={[
            {
              label: t('places.openSettings'),
              onPress: () => core.track(core.platform.linking.openSettings()),
            },
          ]}
        />
      )}
    </>
  );
}
