import FlatQueue from 'flatqueue';
import { NO_INDEX } from '../arrays/indexLists';

/** The state of a Dijkstra or A* search. It is reused, so that a search costs only the vertices that it reaches. */
export class ShortestPathTree {
  private readonly costs: Float32Array;
  private readonly parents: Int32Array;
  private readonly reachedVertices: number[] = [];
  private readonly queue = new FlatQueue();

  constructor(vertexCount: number) {
    this.costs = new Float32Array(vertexCount).fill(Infinity);
    this.parents = new Int32Array(vertexCount);
  }

  clear(): void {
    for (const vertex of this.reachedVertices) this.costs[vertex] = Infinity;
    this.reachedVertices.length = 0;
    this.queue.clear();
  }

  /**
   * Queues `vertex` if `cost` improves on its cost so far. A source has the parent `NO_INDEX`.
   * `minRemainingCost` is the A* heuristic.
   */
  relaxVertex(vertex: number, parent: number, cost: number, minRemainingCost: number): void {
    // Comparing at the stored precision keeps a zero-length segment from being relaxed forever.
    if (Math.fround(cost) >= this.costs[vertex]) return;
    if (this.costs[vertex] === Infinity) this.reachedVertices.push(vertex);
    this.costs[vertex] = cost;
    this.parents[vertex] = parent;
    this.queue.push(vertex, cost + minRemainingCost);
  }

  /** Returns the next vertex to expand, or undefined when every remaining path costs more than `maxCost`. */
  popVertex(maxCost: number): number | undefined {
    return (this.queue.peekValue() ?? Infinity) <= maxCost ? this.queue.pop() : undefined;
  }

  /** Returns Infinity for a vertex that the search has not reached. */
  getCost(vertex: number): number {
    return this.costs[vertex];
  }

  /** Returns the vertices from a source to `lastVertex`. */
  getPath(lastVertex: number): number[] {
    const path: number[] = [];
    for (let vertex = lastVertex; vertex !== NO_INDEX; vertex = this.parents[vertex]) path.push(vertex);
    return path.reverse();
  }
}
