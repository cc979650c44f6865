import { useEffect, useReducer } from 'react';
import type { Emitter } from '../phone/emitter';

/** Draws again after a burst of changes, so that scheduling 500 alerts costs one render. */
export function useChanges(changes: Emitter | undefined): void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    let timer = setTimeout(redraw);
    const stop = changes?.on(() => {
      clearTimeout(timer);
      timer = setTimeout(redraw);
    });
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [changes]);
}
