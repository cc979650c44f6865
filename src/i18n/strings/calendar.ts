import { bilingual } from '../bilingual';

export const calendar = bilingual({ en: {}, ko: {} });
