import { type PackedKeys, WEIGHT_STEP } from './index-file';

/** The keys from `from` up to, but not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

/** Keys that start with some text. Those before `wholeTo` are that text and no more. */
export interface Match extends Span {
  wholeTo: number;
}

const END = -1;
// Alphabets sit in blocks of 128 code points, and a slip of the finger stays in its alphabet.
const ALPHABET_SIZE = 128;

/** Sorted keys, walked as a trie: the keys that share a beginning are one span. */
export class KeyTable {
  private readonly all: Span;

  constructor(private readonly keys: PackedKeys) {
    this.all = { from: 0, to: keys.rows.length };
  }

  row(key: number): number {
    return this.keys.rows[key]!;
  }

  weight(key: number): number {
    return this.keys.weights[key]! * WEIGHT_STEP;
  }

  find(text: string): Match | null {
    return this.follow(this.all, 0, text);
  }

  /** Matches with one letter added, dropped, changed, or swapped with the next. */
  findWithTypo(text: string): Match[] {
    const matches: (Match | null)[] = [];
    let span = this.all;
    for (let depth = 0; depth <= text.length && span.from < span.to; depth++) {
      const rest = text.slice(depth);
      const after = rest.slice(1);
      if (rest) {
        matches.push(this.follow(span, depth, after));
      }
      if (after && after[0] !== rest[0]) {
        matches.push(this.follow(span, depth, after.charAt(0) + rest.charAt(0) + after.slice(1)));
      }
      const typed = text.charCodeAt(Math.min(depth, text.length - 1));
      for (const branch of this.branches(span, depth, typed)) {
        matches.push(this.follow(branch, depth + 1, rest));
        if (rest) {
          matches.push(this.follow(branch, depth + 1, after));
        }
      }
      span = this.narrow(span, depth, typed);
    }
    return matches.filter(match => match !== null);
  }

  /** One span for each letter that can come next, in the alphabet of `typed`. */
  private branches(span: Span, depth: number, typed: number): Span[] {
    const firstLetter = typed - (typed % ALPHABET_SIZE);
    const end = this.firstFrom(span.from, span.to, depth, firstLetter + ALPHABET_SIZE);
    const branches: Span[] = [];
    let from = this.firstFrom(span.from, end, depth, firstLetter);
    while (from < end) {
      const to = this.firstFrom(from, end, depth, this.letter(from, depth) + 1);
      branches.push({ from, to });
      from = to;
    }
    return branches;
  }

  private follow(start: Span, depth: number, text: string): Match | null {
    let span = start;
    for (let i = 0; i < text.length && span.from < span.to; i++) {
      span = this.narrow(span, depth + i, text.charCodeAt(i));
    }
    const { from, to } = span;
    return from < to
      ? { from, to, wholeTo: this.firstFrom(from, to, depth + text.length, END + 1) }
      : null;
  }

  private narrow(span: Span, depth: number, letter: number): Span {
    const from = this.firstFrom(span.from, span.to, depth, letter);
    const found = from < span.to && this.letter(from, depth) === letter;
    return { from, to: found ? this.firstFrom(from, span.to, depth, letter + 1) : from };
  }

  /** The first key in the range whose letter at `depth` is `letter` or later. */
  private firstFrom(from: number, to: number, depth: number, letter: number): number {
    let low = from;
    let high = to;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.letter(middle, depth) < letter) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  private letter(key: number, depth: number): number {
    const { starts, text } = this.keys;
    const at = starts[key]! + depth;
    return at < starts[key + 1]! ? text.charCodeAt(at) : END;
  }
}
