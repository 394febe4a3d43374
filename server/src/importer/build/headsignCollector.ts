import { DistinctStrings } from '../../arrays/distinctStrings';
import { getOrInsert } from '../../arrays/getOrInsert';
import { createStringTable, type StringTable } from '../../arrays/stringTable';
import { createHeadsigns } from '../../timetable/headsigns';
import type { OfficialNames } from '../names/stopLabel';

export class HeadsignCollector {
  private readonly headsigns = new DistinctStrings();
  private readonly indexByNames = new Map<OfficialNames, number>();

  /** Returns the index of the headsign in `TimetableData.headsigns`. */
  add(names: OfficialNames): number {
    return getOrInsert(this.indexByNames, names, () =>
      this.headsigns.add(JSON.stringify(createHeadsigns(names))),
    );
  }

  toStringTable(): StringTable {
    return createStringTable(this.headsigns.values);
  }
}
