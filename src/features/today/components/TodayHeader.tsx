import type { ReactNode } from 'react';
import { Hero } from '@/components/Headers';
import { Skeleton } from '@/components/Loading';
import { Text } from '@/components/Text';
import { useDeferredInputs } from '@/stores/planHooks';
import { usePalette } from '@/theme/ThemeProvider';
import { useDayPlans } from '../hooks/useDayPlans';
import { useHeadline } from '../hooks/useHeadline';
import { DateRow } from './DateRow';
import { DateStrip } from './DateStrip';
import { NextCard } from './NextCard';
import { useShownDay } from '../hooks/useShownDay';

function DaySummary(): ReactNode {
  const { header } = usePalette();
  const { day } = useShownDay();
  const headline = useHeadline(day, useDayPlans(useDeferredInputs(), day));
  return (
    <>
      {headline ? (
        <Text variant="display" role="heading" color={header.text}>
          {headline.title}
        </Text>
      ) : (
        <Skeleton width="70%" height={36} color={header.glass} />
      )}
      <NextCard card={headline?.card} day={day} />
    </>
  );
}

export function TodayHeader(): ReactNode {
  return (
    <Hero>
      <DateRow />
      <DaySummary />
      <DateStrip />
    </Hero>
  );
}
