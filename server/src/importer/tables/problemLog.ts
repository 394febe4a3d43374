const MAX_EXAMPLES_PER_FILE = 3;

export interface FeedProblems {
  badRowCount: number;
  droppedTripCount: number;
  /** The first bad rows of each file, with file, line and cause. */
  examples: string[];
}

export class ProblemLog {
  readonly problems: FeedProblems = { badRowCount: 0, droppedTripCount: 0, examples: [] };
  private readonly badRowCountsByFile = new Map<string, number>();

  addBadRow(fileName: string, lineNumber: number, cause: string): void {
    const fileBadRowCount = (this.badRowCountsByFile.get(fileName) ?? 0) + 1;
    this.badRowCountsByFile.set(fileName, fileBadRowCount);
    this.problems.badRowCount++;
    if (fileBadRowCount <= MAX_EXAMPLES_PER_FILE)
      this.problems.examples.push(`${fileName} line ${lineNumber}: ${cause}`);
  }

  addDroppedTrip(): void {
    this.problems.droppedTripCount++;
  }
}
