import { useEffect, useState } from 'react';
import type { Simulator } from '../browser/simulator';

export const PHONE_NAMES = { a: 'Phone A', b: 'Phone B' };
export type PhoneId = keyof typeof PHONE_NAMES;
/** The phones that have finished starting. */
export type Simulators = Partial<Record<PhoneId, Simulator>>;

const SECOND_PHONE_KEY = 'seulseul-second-phone';

export function useSecondPhone(): [boolean, (shown: boolean) => void] {
  const [shown, setShown] = useState(() => localStorage.getItem(SECOND_PHONE_KEY) === 'true');
  useEffect(() => localStorage.setItem(SECOND_PHONE_KEY, String(shown)), [shown]);
  return [shown, setShown];
}
