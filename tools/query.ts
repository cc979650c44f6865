import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { createTravelHandlers, type TravelHandlers } from '../functions/src/travel/handlers';
import { printIcs } from './query/ics';

const USAGE = `Usage: npm run -s query -- COMMAND [--packs FOLDER]

  plan      Answers one JSON request a line from standard input
  places    The same, for place searches
  sources   Lists the data that the packs were built from
  ics       Lists a calendar file's occurrences: ics FILE FROM TO`;

interface Invocation {
  operands: string[];
  packsDir: string;
}

const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

function handlersFor({ packsDir }: Invocation): TravelHandlers {
  if (!existsSync(packsDir)) {
    throw new Error(`There are no packs in ${packsDir}. Build them with: npm run data -- FOLDER`);
  }
  return createTravelHandlers({ packsDir, now: Date.now });
}

async function answerEachLine(handle: (request: unknown) => unknown): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const request = line.trim();
    if (!request) continue;
    try {
      console.log(JSON.stringify(await handle(JSON.parse(request))));
    } catch (error) {
      console.log(JSON.stringify({ error: messageOf(error) }));
    }
  }
}

const COMMANDS = new Map<string, (invocation: Invocation) => Promise<void> | void>([
  ['plan', (invocation) => answerEachLine(handlersFor(invocation).plan)],
  ['places', (invocation) => answerEachLine(handlersFor(invocation).places)],
  ['sources', (invocation) => console.log(JSON.stringify(handlersFor(invocation).sources()))],
  ['ics', ({ operands }) => printIcs(operands)],
]);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { packs: { type: 'string' } },
  });
  const [name, ...operands] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw new Error(USAGE);
  const packsDir = values.packs ?? process.env.PACKS_DIR ?? join(__dirname, '../functions/packs');
  await command({ operands, packsDir });
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
