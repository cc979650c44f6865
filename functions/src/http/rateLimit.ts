import { LRUCache } from 'lru-cache';
import { MINUTE } from '@/domain/time';

const REMEMBERED_KEYS = 20_000;

/** Counts in this instance's memory, which costs no round trip. The cap on instances bounds the sum. */
export function createRateLimit(perMinute: number): (key: string) => boolean {
  const windows = new LRUCache<string, { calls: number; endsAt: number }>({ max: REMEMBERED_KEYS });
  return (key) => {
    let window = windows.get(key);
    if (!window || window.endsAt <= Date.now()) {
      window = { calls: 0, endsAt: Date.now() + MINUTE };
      windows.set(key, window);
    }
    return ++window.calls <= perMinute;
  };
}
