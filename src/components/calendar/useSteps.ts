import { startTransition, useEffect, useState } from 'react';

/**
 * State that takes one step after each frame, until `next` has none. It spreads a large drawing
 * over many frames, each of which gives way to a tap.
 */
export function useSteps<T>(first: T, next: (current: T) => T | undefined): T {
  const [current, setCurrent] = useState(first);
  useEffect(() => {
    const stepped = next(current);
    if (stepped === undefined) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCurrent(stepped)));
    return () => cancelAnimationFrame(frame);
  });
  return current;
}
