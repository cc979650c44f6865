import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const made = new Map<string, TextStyle | ViewStyle>();

/** One style object for all that look alike. A fresh one would be compared and converted at each redraw. */
export function sharedStyle<T extends TextStyle | ViewStyle>(key: string, make: () => T): T {
  if (!made.has(key)) made.set(key, StyleSheet.create({ style: make() }).style);
  return made.get(key) as T;
}

export const filledWith = (backgroundColor: string): ViewStyle =>
  sharedStyle(`fill ${backgroundColor}`, () => ({ backgroundColor }));
export const inkedWith = (color: string): TextStyle =>
  sharedStyle(`ink ${color}`, () => ({ color }));
