import { useCallback, useState } from 'react';
import type { Day, Instant } from '@/domain/time';
import type { TabRoutes } from '@/navigation/routes';
import { useToday } from '@/stores/hooks';

interface ShownDay {
  day: Day;
  focusAt?: Instant;
  showDay(day: Day): void;
}

/** The day that another screen asked for, until the user picks one. Picking redraws no navigator. */
export function useShownDay(asked: TabRoutes['Today']): ShownDay {
  const today = useToday();
  const [picked, setPicked] = useState<{ after: typeof asked; day?: Day }>();
  // Today is kept as no day at all, so that the screen turns over at midnight.
  const showDay = useCallback(
    (day: Day) => setPicked({ after: asked, day: day === today ? undefined : day }),
    [asked, today],
  );
  const shown: typeof asked = picked && picked.after === asked ? picked : asked;
  return { day: shown?.day ?? today, focusAt: shown?.focusAt, showDay };
}
