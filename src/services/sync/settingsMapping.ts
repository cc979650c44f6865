import { paths, settingsDocSchema } from '@/api/schemas/documents';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Base } from '../base';
import { CELL_ID } from '../storage/database';
import { changesOf, overlaid } from './copies';
import { writeOf, type Mapping } from './mirror';

const EVERY_MARK = /./;

/** Settings leave the phone only after sign-in, and an account that has some keeps its own. */
export function settingsMapping({ settings }: Base): Mapping<Settings> {
  return {
    name: 'settingsCopies',
    table: settings.table,
    idOf: (path, { uid }) => (path === paths.settings(uid) ? CELL_ID : undefined),
    owed: (row, { uid, provider }) =>
      provider ? writeOf(paths.settings(uid), changesOf(row, EVERY_MARK), { yields: true }) : [],
    merge({ row, copies }, { uid }) {
      const remote = settingsDocSchema.safeParse(copies[paths.settings(uid)]?.data).data;
      if (!remote) return row;
      const whole = { ...DEFAULT_SETTINGS, ...row?.value, ...remote };
      return overlaid(whole, row?.value, row?.unsynced ?? []);
    },
  };
}
