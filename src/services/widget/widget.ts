import equal from 'fast-deep-equal';
import type { AlertWindow } from '@/domain/alerts';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import type { WidgetEntry } from './entries';
import { widgetTimeline } from './timeline';

export interface Widget {
  show(window: AlertWindow): Promise<void>;
  /** The system wants a drawing, so the next one is sent even if it is the same. */
  invalidate(): void;
}

export function createWidget({ platform, words, settings }: Base, statuses: Statuses): Widget {
  let shown: WidgetEntry[] | undefined;
  return {
    invalidate() {
      shown = undefined;
    },
    async show({ plans, isFull }) {
      const entries = widgetTimeline({
        plans,
        isFull,
        statusOf: statuses.of,
        now: platform.clock.now(),
        words: words.getState(),
        themeColor: settings.get().themeColor,
      });
      // iOS rations reloads, and the first entry's time alone is no reason for one.
      const content = [{ ...entries[0], from: 0 }, ...entries.slice(1)];
      if (equal(content, shown)) return;
      await platform.widget.show(entries);
      shown = content;
    },
  };
}
