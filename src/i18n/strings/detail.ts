import { bilingual } from '../bilingual';

export const detail = bilingual({ en: {}, ko: {} });
