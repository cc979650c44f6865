/** The ids under each `seulseul/table/month/`. */
export type Folders = ReadonlyMap<string, Set<string>>;

const FOLDER = /^seulseul\/[^/]+\/[^/]+\//;

export function foldersOf(keys: readonly string[]): Folders {
  const folders = new Map<string, Set<string>>();
  let [folder, ids] = ['', new Set<string>()];
  for (const key of keys) {
    // Keys mostly come in order, and there can be tens of thousands.
    if (!folder || !key.startsWith(folder)) {
      folder = FOLDER.exec(key)?.[0] ?? '';
      ids = folders.get(folder) ?? new Set();
      folders.set(folder, ids);
    }
    ids.add(key.slice(folder.length));
  }
  return folders;
}
