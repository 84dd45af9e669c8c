import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import { BACKEND_DIR } from '../paths';

const GUIDE_DIR = join(BACKEND_DIR, 'data/guide');

/** A reader for one of the guide's data files, which loads and validates it on first use. */
export function guideFile<T>(name: string, schema: z.ZodType<T>): () => T {
  let content: T | undefined;
  return () => {
    if (content === undefined) {
      const parsed = schema.safeParse(JSON.parse(readFileSync(join(GUIDE_DIR, name), 'utf8')));
      if (!parsed.success) {
        throw new Error(`The guide file ${name} is not valid:\n${z.prettifyError(parsed.error)}`);
      }
      content = parsed.data;
    }
    return content;
  };
}
