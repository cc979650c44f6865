import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const KEY_BYTES = 10;
const IMPORTED_ID = /^import-([0-9a-f]{20})-/;
const EXPORTED_UID = /^([0-9a-f]{20})@seulseul$/;

/** A short name for an identity, the same on every phone. */
export function keyFor(identity: string): string {
  return bytesToHex(sha256(utf8ToBytes(identity)).subarray(0, KEY_BYTES));
}

/**
 * The key lets any of the user's phones recognise the event. The random part keeps classmates who
 * import one timetable from claiming the same document on the server.
 */
export function importedId(key: string, uuid: string): string {
  return `import-${key}-${uuid.replaceAll('-', '')}`;
}

export function isImported(appointmentId: string): boolean {
  return IMPORTED_ID.test(appointmentId);
}

export function keyOfAppointment(id: string): string {
  return IMPORTED_ID.exec(id)?.[1] ?? keyFor(id);
}

export function uidOfAppointment(id: string): string {
  return `${keyOfAppointment(id)}@seulseul`;
}

export function keyOfUid(uid: string): string {
  return EXPORTED_UID.exec(uid)?.[1] ?? keyFor(uid);
}
