import { Asset } from 'expo-asset';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to name an asset.
const PRETENDARD = require('pretendard/dist/web/variable/woff2/PretendardVariable.woff2');

/** The panel and the phone's system draw Korean text, whatever fonts the computer has. */
export function loadSystemFonts(): void {
  const source = `url("${Asset.fromModule(PRETENDARD).uri}")`;
  document.fonts.add(new FontFace('Simulator', source, { weight: '100 900', display: 'swap' }));
}
