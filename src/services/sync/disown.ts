import type { Part } from '@/domain/seriesParts';
import type { Base } from '../base';
import type { Table } from '../storage/table';

/**
 * Readies the phone's records for another user. The ids that were uploaded belong to the last one,
 * so those records start again under new ids, and the last one's invitations go.
 */
export async function disown(base: Base, table: Table<Part>): Promise<void> {
  await table.loadAll();
  await table.updateMany([], () => {
    const changes: [string, Part | undefined][] = [];
    for (const { value, sent } of table.store.getState().rows.values()) {
      if (!sent) continue;
      changes.push([value.id, undefined]);
      const id = base.platform.crypto.randomUUID();
      if (!value.invite && !value.deleted)
        changes.push([id, { ...value, id, splitFrom: null, split: undefined }]);
    }
    return changes;
  });
  await base.settings.table.reviseRows([], (rows) =>
    [...rows].map(([id, row]) => [id, { ...row, unsynced: Object.keys(row.value) }]),
  );
}
