import '@expo/metro-runtime';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Simulator } from './browser/simulator';
import { Studio } from './panel/Studio';
import { loadSystemFonts } from './screen/fonts';
import { PhoneScreen } from './screen/PhoneScreen';
import { STACK_PATH, type StackInfo } from './stack';

/** `/?phone=a` is one phone, alone. `/` frames the phones and puts the control panel beside them. */
async function start(): Promise<void> {
  const stack: StackInfo = await (await fetch(STACK_PATH)).json();
  const query = new URLSearchParams(location.search);
  const phoneId = query.get('phone');
  const root = createRoot(document.getElementById('root') as HTMLElement);
  loadSystemFonts();
  if (phoneId) {
    const simulator = new Simulator(phoneId, stack);
    root.render(createElement(PhoneScreen, { simulator, banners: !query.has('quiet') }));
  } else {
    root.render(createElement(Studio, { stack }));
  }
}

void start();
