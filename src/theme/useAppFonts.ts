import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import heavy from 'pretendard/dist/public/static/Pretendard-ExtraBold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semibold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { fonts } from './tokens';

/** True once the fonts have loaded or failed. The system's font is better than no screen. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: regular,
    [fonts.semibold]: semibold,
    [fonts.heavy]: heavy,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
