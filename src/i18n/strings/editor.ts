import { bilingual } from '../bilingual';

export const editor = bilingual({ en: {}, ko: {} });
