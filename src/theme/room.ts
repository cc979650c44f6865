import { useWindowDimensions } from 'react-native';
import { useFontScale } from './ThemeProvider';

/** The screen's width as text sees it: half as much when text is twice the size. */
export const useTextRoom = (): number => useWindowDimensions().width / useFontScale();

/** How far text that cannot wrap may grow, given the screen width that it needs at normal size. */
export function useScaleThatFits(neededWidth: number): number {
  return Math.max(1, useWindowDimensions().width / neededWidth);
}
