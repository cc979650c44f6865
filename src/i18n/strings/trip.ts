import { bilingual } from '../bilingual';

export const trip = bilingual({ en: {}, ko: {} });
