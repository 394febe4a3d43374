import type { Direction } from './query';

const NOT_QUEUED = -1;

/** The partitions of one layer that a round must scan, each with the position at which its scan starts. */
export class PartitionQueue {
  private readonly partitions: number[] = [];
  /** Partition → start position or `NOT_QUEUED`. */
  private readonly startPositions: Int16Array;

  constructor(
    partitionCount: number,
    private readonly direction: Direction,
  ) {
    this.startPositions = new Int16Array(partitionCount).fill(NOT_QUEUED);
  }

  add(partition: number, position: number): void {
    const startPosition = this.startPositions[partition];
    if (startPosition === NOT_QUEUED) this.partitions.push(partition);
    if (startPosition === NOT_QUEUED || this.direction * (position - startPosition) < 0) {
      this.startPositions[partition] = position;
    }
  }

  drain(scanPartition: (partition: number, startPosition: number) => void): void {
    for (const partition of this.partitions) {
      scanPartition(partition, this.startPositions[partition]);
      this.startPositions[partition] = NOT_QUEUED;
    }
    this.partitions.length = 0;
  }
}
