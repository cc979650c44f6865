import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { MINUTE } from '@/domain/time';
import { CACHE_FOLDER } from '../../../dev/run/paths';
import { closeBrowser, openContexts, takeConsoleErrors } from './chromium';
import { pageExported } from './exportPage';

beforeAll(pageExported, 15 * MINUTE);

afterEach(async ({ task }) => {
  const errors = takeConsoleErrors();
  const contexts = await openContexts();
  if (task.result?.state === 'fail') {
    const name = task.name.replace(/[^\p{L}\d]+/gu, '-').slice(0, 60);
    for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
      const path = join(CACHE_FOLDER, 'failures', `${name}-${index + 1}.png`);
      await page.screenshot({ path }).then(() => console.log(`Screenshot: ${path}`), console.warn);
    }
  }
  await Promise.all(contexts.map((context) => context.close()));
  takeConsoleErrors();
  expect(errors, "errors in the browser's console").toEqual([]);
});

afterAll(closeBrowser);
