import { z } from 'zod';
import { MAX_CRASH_FRAMES, MAX_CRASH_TEXT, type CrashReport } from '@/api/schemas/crash';

/** Any other message could quote a title, a place or a token, and is left out. */
const MESSAGES_ABOUT_CODE = [
  /^Cannot (read|set) property '\w+' of (undefined|null)$/,
  /^Cannot (read|set) properties of (undefined|null) \((reading|setting) '\w+'\)$/,
  /^Cannot convert (undefined|null) value to object$/,
  /^[\w$.]+ is not (a function|a constructor|defined|iterable)/,
  /^Property '\w+' doesn't exist$/,
  /^(Invalid time value|Date value out of bounds|Invalid array length)$/,
  /^Maximum (call stack size|update depth) exceeded/,
  /^Rendered (more|fewer) hooks/,
  /^(Too many re-renders|Element type is invalid|Objects are not valid as a React child)/,
  /^Text strings must be rendered within a <Text> component/,
  /^JSON Parse error/,
];

const FRAME = /^\s+at (?:([\w$.<>? ]+) \()?.*?([\w.-]+)(?:\?\S*?)?:(\d+):(\d+)\)?$/;

const labelSchema = z
  .string()
  .regex(/^[A-Za-z_/-]{1,60}$/)
  .optional()
  .catch(undefined);
const errorSchema = z.object({
  name: labelSchema,
  code: labelSchema,
  status: labelSchema,
  message: z.string().catch(''),
  stack: z.string().catch(''),
});

/** What went wrong and where in the code, with nothing that the user entered. */
export function describeError(error: unknown): Pick<CrashReport, 'name' | 'message' | 'frames'> {
  if (!(error instanceof Error)) return { name: 'Thrown', message: typeof error, frames: [] };
  const { name = 'Error', code, status, message, stack } = errorSchema.parse(error);

  const known = MESSAGES_ABOUT_CODE.map((pattern) => pattern.exec(message)?.[0]).find(Boolean);
  const frames = stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const [, caller = 'anonymous', file, row, column] = FRAME.exec(line) ?? [];
      return file ? `${caller} (${file}:${row}:${column})`.slice(-MAX_CRASH_TEXT) : [];
    });
  return {
    name,
    message: (known ?? code ?? status ?? '').slice(0, MAX_CRASH_TEXT),
    frames: frames.slice(0, MAX_CRASH_FRAMES),
  };
}
