import type { Coordinate } from '@transit/core';
import type { StopLabel } from '../names/stopLabel';

interface LabelledLocation extends Coordinate {
  /** The public id. */
  id: string;
  label: StopLabel;
}

export interface Station extends LabelledLocation {
  isRail: boolean;
}

export interface MemberStop extends LabelledLocation {
  stopIndex: number;
  operatorId: string;
  municipality: string | null;
  /** The platforms of one `parent_station` share one object. */
  station: Station | undefined;
  wheelchairCode: number;
  modeMask: number;
  dailyStopTimeCount: number;
}

export interface StopGroup extends LabelledLocation {
  members: MemberStop[];
}
