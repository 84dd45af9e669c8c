import { compareSync, hashSync } from 'bcryptjs';

const COST = 11;

export const hash = (password: string): string => hashSync(password, COST);

export const compare = ([password, stored]: [string, string]): boolean =>
  compareSync(password, stored);
