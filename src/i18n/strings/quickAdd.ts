import { bilingual } from '../bilingual';

export const quickAdd = bilingual({ en: {}, ko: {} });
