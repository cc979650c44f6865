import { readFile } from 'node:fs/promises';
import type { z } from 'zod';
import { asDataError, DataError } from './dataError';
import { decodeText, type Encoding } from './text';

/** A JSON or XML file of a known shape. A fault is reported with the path to the value. */
export async function readDocument<Shape>(
  path: string,
  encoding: Encoding,
  parse: (text: string) => unknown,
  schema: z.ZodType<Shape>,
): Promise<Shape> {
  try {
    const result = schema.safeParse(parse(decodeText(path, await readFile(path), encoding).trim()));
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new DataError(path, `${issue.path.join('.') || 'the top level'}: ${issue.message}`);
  } catch (error) {
    throw asDataError(path, error);
  }
}
