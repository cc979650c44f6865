import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');
export const DEV_FOLDER = join(ROOT, 'dev');
export const CACHE_FOLDER = join(ROOT, '.cache');
