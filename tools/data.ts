import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildPacks } from './data/buildPacks';
import { replacePacks } from './data/replacePacks';
import { createReport } from './data/report';
import { DataError } from './read/dataError';

const USAGE = 'Usage: npm run data -- FOLDER [--out DIR]   (docs/data.md says what FOLDER holds)';
const DEFAULT_OUT = resolve(__dirname, '../functions/packs');

/** npm runs scripts from the project's root, wherever the operator typed the command. */
const asTyped = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) {
    process.exitCode = 2;
    return console.error(USAGE);
  }
  const out = values.out ? asTyped(values.out) : DEFAULT_OUT;
  const report = createReport((message) =>
    console.log(`${process.uptime().toFixed(0).padStart(4)} s  ${message}`),
  );
  const bytes = replacePacks(out, await buildPacks(asTyped(positionals[0]), report), report);
  console.log(`\n${report.text()}\n`);
  report.progress(`Wrote ${(bytes / 1e6).toFixed(1)} MB of packs to ${out}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  // A wrong file, option or permission needs no stack. Anything else is a fault of ours.
  console.error(error instanceof DataError || error.code ? error.message : error);
  console.error('The packs were left as they were.');
  process.exitCode = 1;
});
