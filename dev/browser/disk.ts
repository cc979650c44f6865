import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { Disk } from '../phone/disk';

/** In IndexedDB, because localStorage's 5 MB would not hold years of appointments. */
export function browserDisk(name: string): Disk {
  const store = createStore(name, 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(wanted) {
      const values = await getMany<string>([...wanted], store);
      return wanted.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (pairs) => setMany(pairs as [string, string][], store),
    multiRemove: (unwanted) => delMany([...unwanted], store),
  };
}
