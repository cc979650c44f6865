import { bilingual } from '../bilingual';

export const importing = bilingual({ en: {}, ko: {} });
