export interface Candidate {
  row: number;
  score: number;
}

/** The best few places so far, each once, best first. */
export class Shortlist {
  readonly candidates: Candidate[] = [];

  constructor(private readonly size: number) {}

  get best(): number {
    return this.candidates[0]?.score ?? -Infinity;
  }

  /** The score to beat to get on the list. */
  get bar(): number {
    return this.candidates[this.size - 1]?.score ?? -Infinity;
  }

  offer(row: number, score: number): void {
    const listed = this.candidates.find(candidate => candidate.row === row);
    if (listed) {
      listed.score = Math.max(listed.score, score);
    } else {
      this.candidates.push({ row, score });
    }
    // Rows are in order of weight, which settles ties.
    this.candidates.sort((a, b) => b.score - a.score || a.row - b.row).splice(this.size);
  }
}
