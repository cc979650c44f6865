import { bilingual } from '../bilingual';

export const friends = bilingual({ en: {}, ko: {} });
