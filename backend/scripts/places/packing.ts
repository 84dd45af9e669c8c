import { type PackedKeys, type PackedStrings, WEIGHT_STEP } from '../../src/places/index-file';

export interface Key {
  text: string;
  row: number;
  weight: number;
}

export function packStrings(strings: readonly string[]): PackedStrings {
  const starts = new Uint32Array(strings.length + 1);
  strings.forEach((text, i) => (starts[i + 1] = starts[i]! + text.length));
  return { text: strings.join(''), starts };
}

export function packKeys(keys: Key[]): PackedKeys {
  // By code unit, which is how KeyTable compares.
  keys.sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
  return {
    ...packStrings(keys.map(key => key.text)),
    rows: Uint32Array.from(keys.map(key => key.row)),
    weights: Uint8Array.from(keys.map(key => Math.round(key.weight / WEIGHT_STEP))),
  };
}

/** Gives each distinct value a number, counting from 0. */
export class Numbering<Value> {
  readonly values: Value[] = [];
  private readonly numbers = new Map<string, number>();

  numberOf(value: Value): number {
    const id = JSON.stringify(value);
    if (!this.numbers.has(id)) {
      this.numbers.set(id, this.values.push(value) - 1);
    }
    return this.numbers.get(id)!;
  }
}
