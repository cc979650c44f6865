import { Asset } from 'expo-asset';
import heavy from 'pretendard/dist/public/static/Pretendard-ExtraBold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semibold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

const FILES_BY_WEIGHT = { '400': regular, '600 700': semibold, '800': heavy };

/** The panel and the phone's system draw Korean text, whatever fonts the computer has. */
export function loadSystemFonts(): void {
  for (const [weight, file] of Object.entries(FILES_BY_WEIGHT)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace('Simulator', source, { weight, display: 'swap' }));
  }
}
