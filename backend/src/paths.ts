import { join, resolve } from 'node:path';

export const BACKEND_DIR = resolve(__dirname, '..');
export const ROOT_DIR = resolve(BACKEND_DIR, '..');

/** A worker thread runs compiled code, also when a test runs the rest from source. */
export const workerFile = (name: string): string => join(BACKEND_DIR, 'dist', `${name}.worker.js`);
