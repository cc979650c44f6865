import { join } from 'node:path';
import { bundleFunctions } from './bundle';
import { checkPacks } from './checkPacks';

const inFunctions = (path: string): string => join(__dirname, '..', path);

async function prepare(): Promise<void> {
  checkPacks(inFunctions('packs'));
  await bundleFunctions({
    entry: inFunctions('src/index.ts'),
    outfile: inFunctions('lib/index.js'),
  });
}

prepare().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
