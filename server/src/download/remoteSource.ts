/** A file that the importer reads, and where it is published. */
export interface RemoteSource {
  /** Relative to the source directory. */
  fileName: string;
  url: string;
  /** Sent only to the origin of `url`, never to the target of a redirect elsewhere. */
  secretHeaders: Record<string, string>;
  maxBytes: number;
  checkIntervalDays: number;
  /** Set for a timetable. */
  operatorId?: string;
}
