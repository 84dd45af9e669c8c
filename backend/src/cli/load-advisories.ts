import { readFile } from 'node:fs/promises';
import { FRESH_DAYS, isStale } from '../advisories/freshness';
import { parseIndex } from '../advisories/index-file';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { OperatorError } from '../operator-error';
import type { Command } from './command';

export const loadAdvisories: Command = {
  parameters: ['FILE'],
  summary: "Replaces the travel advisories with those of Canada's index file",
  async run(app, path) {
    const nowMs = app.get(Clock).now();
    const { rows, skipped, generatedAt } = await readFile(path)
      .then(bytes => parseIndex(new TextDecoder('utf-8', { fatal: true }).decode(bytes), nowMs))
      .catch((error: Error) => {
        const cause = error instanceof SyntaxError ? 'the file is not valid JSON. ' : '';
        throw new OperatorError(`The advisories are unchanged: ${cause}${error.message}`);
      });
    const db = app.get(Database);
    await db.$transaction([db.advisory.deleteMany(), db.advisory.createMany({ data: rows })]);
    return [
      `Countries loaded: ${rows.length}, from the index of ${generatedAt.toISOString().slice(0, 10)}.`,
      skipped.length > 0 && `Skipped, as they are not country codes: ${skipped.join(', ')}.`,
      isStale(generatedAt, nowMs) &&
        `This index is over ${FRESH_DAYS} days old, so no badge will show. Load a newer one.`,
    ]
      .filter(Boolean)
      .join('\n');
  },
};
