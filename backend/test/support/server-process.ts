import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { BACKEND_DIR } from '../../src/paths';

const DIST = join(BACKEND_DIR, 'dist');
const running = new Set<ChildProcess>();

// Nothing is inherited, so a developer's own settings and database are never touched.
const optionsFor = (settings: Record<string, string>) => ({
  cwd: tmpdir(),
  env: { PORT: '0', BILLING: 'local', RATE_LIMIT_PER_MINUTE: '100000000', ...settings },
});

export interface ServerProcess {
  url: string;
  /** All that it has printed. */
  output(): string;
  /** Resolves to the exit code. Pass SIGKILL for a crash. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The built server in a process of its own. If it fails to start, the error holds its output. */
export function spawnServer(
  settings: Record<string, string>,
  script = join(DIST, 'main.js'),
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [script], optionsFor(settings));
  running.add(child);
  const closed = once(child, 'close').finally(() => running.delete(child));
  let output = '';
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return (await closed)[0];
  };
  return new Promise((resolve, reject) => {
    child.stderr.on('data', chunk => (output += chunk));
    child.stdout.on('data', chunk => {
      output += chunk;
      const url = /running at (http\S+)\n/.exec(output)?.[1];
      if (url) {
        resolve({ url, stop, output: () => output });
      }
    });
    closed.then(([code]) => reject(new Error(`Exit code ${code}: ${output}`)));
  });
}

/** For `afterEach` or `afterAll`, so that a failed test leaves no server behind. */
export async function stopServers() {
  await Promise.all([...running].map(child => child.kill() && once(child, 'close')));
}

export function runCli(settings: Record<string, string>, ...words: string[]) {
  return new Promise<{ ok: boolean; output: string }>(resolve => {
    execFile(
      process.execPath,
      [join(DIST, 'cli', 'main.js'), ...words],
      optionsFor(settings),
      (error, out, err) => resolve({ ok: !error, output: out + err }),
    );
  });
}

/** Polls until `check` stops throwing, for about 45 seconds. */
export async function eventually<T>(check: () => Promise<T> | T, attempts = 450): Promise<T> {
  try {
    return await check();
  } catch (error) {
    if (attempts === 0) {
      throw error;
    }
    await pause(100);
    return eventually(check, attempts - 1);
  }
}
