/** The ids under each `seulseul/table/month/`. */
export type Folders = ReadonlyMap<string, Set<string>>;

const FOLDER = /^seulseul\/[^/]+\/[^/]+\//;

export function foldersOf(keys: readonly string[]): Folders {
  const folders = new Map<string, Set<string>>();
  for (const key of keys) {
    const folder = FOLDER.exec(key)?.[0];
    if (!folder) continue;
    const id = key.slice(folder.length);
    if (!folders.get(folder)?.add(id)) folders.set(folder, new Set([id]));
  }
  return folders;
}
