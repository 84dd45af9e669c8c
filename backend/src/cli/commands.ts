import { backup } from './backup';
import type { Command } from './command';
import { loadAdvisories } from './load-advisories';
import { resetPassword } from './reset-password';
import { restore } from './restore';

export const COMMANDS = new Map<string, Command>([
  ['reset-password', resetPassword],
  ['backup', backup],
  ['restore', restore],
  ['load-advisories', loadAdvisories],
]);
