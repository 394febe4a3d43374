import type { TransitMode } from '@transit/core';

export interface SampleLine {
  shortName: string;
  mode: TransitMode;
  /** `RRGGBB`. */
  color: string;
  headwayMin: number;
  /** Runs from midnight to 03:00 instead of from 05:00 to 00:30. */
  isNightLine?: boolean;
  /**
   * Stops separated by ";", each as `name lat lon`. A name is `French/Dutch` where both are official.
   * A stop of an earlier line needs only its name. Parentheses mark a passing point.
   */
  stops: string;
}
