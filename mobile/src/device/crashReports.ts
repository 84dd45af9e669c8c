import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Sends the error's type and stack frames. Its message may quote a trip, so it stays here. */
export function reportCrash(error: unknown): void {
  if (getApps().length === 0) {
    return;
  }
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  const report = new Error(name);
  report.stack = [name, ...frames].join('\n');
  recordError(getCrashlytics(), report);
}
