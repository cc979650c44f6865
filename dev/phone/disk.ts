import type { Platform } from '@/services/platform';

export type Disk = Platform['storage'];

/** AsyncStorage in memory. As on iOS, `multiSet` writes key by key and can stop half-way. */
export class MemoryDisk implements Disk {
  failReads = false;
  failWrites = false;
  /** Runs before each key is read, written or removed. If it throws, that call fails there. */
  beforeAccess?: (kind: 'read' | 'write', key: string) => void;
  writes = 0;
  charactersWritten = 0;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    this.checkReadable();
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.checkReadable();
    return keys.map((key) => {
      this.beforeAccess?.('read', key);
      return [key, this.values.get(key) ?? null];
    });
  }

  async multiSet(pairs: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of pairs) {
      this.beginWrite(key);
      this.values.set(key, value);
      this.charactersWritten += value.length;
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.beginWrite(key);
      this.values.delete(key);
    }
  }

  private checkReadable(): void {
    if (this.failReads) throw new Error('Failed to read storage file.');
  }

  private beginWrite(key: string): void {
    if (this.failWrites) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.beforeAccess?.('write', key);
    this.writes += 1;
  }
}
