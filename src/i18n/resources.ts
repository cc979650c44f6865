import { account } from './strings/account';
import { alerts } from './strings/alerts';
import { calendar } from './strings/calendar';
import { common } from './strings/common';
import { detail } from './strings/detail';
import { editor } from './strings/editor';
import { friends } from './strings/friends';
import { importing } from './strings/importing';
import { onboarding } from './strings/onboarding';
import { pace } from './strings/pace';
import { places } from './strings/places';
import { quickAdd } from './strings/quickAdd';
import { settings } from './strings/settings';
import { today } from './strings/today';
import { trip } from './strings/trip';

const sections = {
  account,
  alerts,
  calendar,
  common,
  detail,
  editor,
  friends,
  importing,
  onboarding,
  pace,
  places,
  quickAdd,
  settings,
  today,
  trip,
};

type Strings = { [Name in keyof typeof sections]: (typeof sections)[Name]['en'] };

function inLanguage(language: 'ko' | 'en'): { translation: Strings } {
  const entries = Object.entries(sections).map(([name, section]) => [name, section[language]]);
  return { translation: Object.fromEntries(entries) as Strings };
}

export const resources = { ko: inLanguage('ko'), en: inLanguage('en') };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}
