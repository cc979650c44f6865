import { z } from 'zod';
import type { Platform } from '../platform';

const FORMAT_VERSION = 1;
const FORMAT_KEY = 'seulseul:format';
const JOURNAL_KEY = 'seulseul:journal';
/** Outside the erased prefix, so that the next start finishes what a kill interrupted. */
const ERASING_KEY = 'seulseul-erasing';
const SET_ASIDE_PREFIX = 'seulseul:damaged:';

export class StorageError extends Error {
  constructor(
    readonly problem: 'unreadable' | 'newerFormat' | 'unwritable',
    cause?: unknown,
  ) {
    super(`Storage failed: ${problem}`, { cause });
  }
}

const changesSchema = z.array(z.tuple([z.string(), z.string().nullable()]));
/** Keys with their new text. Null removes one. */
export type Changes = z.infer<typeof changesSchema>;

export function parseStored<T>(schema: z.ZodType<T>, text: string): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

async function failingAs<T>(problem: StorageError['problem'], io: () => Promise<T>): Promise<T> {
  try {
    return await io();
  } catch (cause) {
    throw new StorageError(problem, cause);
  }
}

/**
 * AsyncStorage with a format version and all-or-nothing writes. iOS writes keys one by one, so a
 * change to several goes into one journal value first. Callers take turns.
 */
export class Disk {
  /** Committed in the journal, and not yet under their own keys. */
  private journal = new Map<string, string | null>();
  /** Damaged values that are still under their own keys. */
  private readonly damaged = new Map<string, string>();
  private isStamped = false;
  /** Until an erase has finished, it would take any new write with it. */
  private isErasing = false;

  constructor(private readonly platform: Pick<Platform, 'storage' | 'clock'>) {}

  /** Returns every key. */
  async open(): Promise<readonly string[]> {
    const keys = await failingAs('unreadable', () => this.platform.storage.getAllKeys());
    if (this.isErasing || keys.includes(ERASING_KEY)) return this.erase().then(() => []);
    const [format, journal] = await this.read([FORMAT_KEY, JOURNAL_KEY]);
    if (Number(format) > FORMAT_VERSION) throw new StorageError('newerFormat');
    this.isStamped = format !== null;
    this.journal = new Map(parseStored(changesSchema, journal ?? '[]'));
    if (this.journal.size === 0) return keys;
    return [...keys, ...this.journal.keys()].filter((key) => this.journal.get(key) !== null);
  }

  async read(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const stored = new Map(
      await failingAs('unreadable', () => this.platform.storage.multiGet(keys)),
    );
    return keys.map((key) => (this.journal.has(key) ? this.journal : stored).get(key) ?? null);
  }

  async write(changes: Changes): Promise<void> {
    if (changes.length === 0) return;
    if (this.isErasing) throw new StorageError('unwritable');
    await failingAs('unwritable', async () => {
      await this.settleJournal();
      await this.moveDamaged();
      if (!this.isStamped) await this.apply([[FORMAT_KEY, `${FORMAT_VERSION}`]]);
      this.isStamped = true;
      if (changes.length === 1) return this.apply(changes);
      await this.apply([[JOURNAL_KEY, JSON.stringify(changes)]]);
      this.journal = new Map(changes);
      // The change is safe now. If this fails, the next write tries again.
      await this.settleJournal().catch(() => undefined);
    });
  }

  /** Moves a value that cannot be understood to where nothing will overwrite it. */
  async setAside(key: string, text: string): Promise<void> {
    this.damaged.set(key, text);
    // On a full disk it stays where it is, and the next write moves it first.
    await this.moveDamaged().catch(() => undefined);
  }

  async erase(): Promise<void> {
    const { storage } = this.platform;
    this.isErasing = true;
    await failingAs('unwritable', async () => {
      // Erasing must also work on a disk too full for the mark.
      await storage.multiSet([[ERASING_KEY, '1']]).catch(() => undefined);
      const keys = await storage.getAllKeys();
      await storage.multiRemove([JOURNAL_KEY, ...keys.filter((key) => /^seulseul[:/]/.test(key))]);
      await storage.multiRemove([ERASING_KEY]);
    });
    this.journal.clear();
    this.damaged.clear();
    this.isErasing = false;
    this.isStamped = false;
  }

  private async moveDamaged(): Promise<void> {
    for (const [key, text] of this.damaged) {
      await this.apply([[`${SET_ASIDE_PREFIX}${this.platform.clock.now()}:${key}`, text]]);
      await this.apply([[key, null]]);
      this.damaged.delete(key);
    }
  }

  private async settleJournal(): Promise<void> {
    if (this.journal.size === 0) return;
    await this.apply([...this.journal]);
    await this.apply([[JOURNAL_KEY, null]]);
    this.journal.clear();
  }

  private async apply(changes: Changes): Promise<void> {
    const { storage } = this.platform;
    const removed = changes.filter(([, text]) => text === null).map(([key]) => key);
    const written = changes.filter((change): change is [string, string] => change[1] !== null);
    if (removed.length > 0) await storage.multiRemove(removed);
    if (written.length > 0) await storage.multiSet(written);
  }
}
