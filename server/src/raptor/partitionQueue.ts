const NOT_QUEUED = 2 ** 15 - 1;

/** The partitions of one layer that a round must scan, each with the progress at which its scan starts. */
export class PartitionQueue {
  private readonly partitions: number[] = [];
  /** Partition → progress or `NOT_QUEUED`. */
  private readonly startProgress: Int16Array;

  constructor(partitionCount: number) {
    this.startProgress = new Int16Array(partitionCount).fill(NOT_QUEUED);
  }

  has(partition: number): boolean {
    return this.startProgress[partition] !== NOT_QUEUED;
  }

  add(partition: number, progress: number): void {
    if (this.startProgress[partition] === NOT_QUEUED) this.partitions.push(partition);
    if (progress < this.startProgress[partition]) this.startProgress[partition] = progress;
  }

  drainPartitions(scanPartition: (partition: number, startProgress: number) => void): void {
    for (const partition of this.partitions) {
      scanPartition(partition, this.startProgress[partition]);
      this.startProgress[partition] = NOT_QUEUED;
    }
    this.partitions.length = 0;
  }
}
