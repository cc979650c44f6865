import { bilingual } from '../bilingual';

export const today = bilingual({ en: {}, ko: {} });
