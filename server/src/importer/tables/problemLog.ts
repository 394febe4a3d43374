const MAX_EXAMPLES_PER_FILE = 3;

export interface FeedProblems {
  badRowCount: number;
  droppedTripCount: number;
  /** The first bad rows of each file, with file, line and cause. */
  examples: string[];
  /** One message for each route whose `route_type` has no mode. */
  omittedRoutes: string[];
}

export class ProblemLog {
  readonly problems: FeedProblems = { badRowCount: 0, droppedTripCount: 0, examples: [], omittedRoutes: [] };
  private readonly badRowCountsByFile = new Map<string, number>();

  addBadRow(fileName: string, lineNumber: number, cause: string): void {
    const fileBadRowCount = (this.badRowCountsByFile.get(fileName) ?? 0) + 1;
    this.badRowCountsByFile.set(fileName, fileBadRowCount);
    this.problems.badRowCount++;
    if (fileBadRowCount <= MAX_EXAMPLES_PER_FILE)
      this.problems.examples.push(`${fileName} line ${lineNumber}: ${cause}`);
  }

  addOmittedRoute(routeName: string, routeType: number): void {
    this.problems.omittedRoutes.push(
      `route ${JSON.stringify(routeName)} is omitted: route_type ${routeType} is not a train, metro, tram or bus`,
    );
  }

  addDroppedTrip(): void {
    this.problems.droppedTripCount++;
  }
}
