import { DistinctStrings } from '../../arrays/distinctStrings';
import { getOrInsert } from '../../arrays/getOrInsert';
import { createStringTable, type StringTable } from '../../arrays/stringTable';
import { createHeadsigns } from '../../timetable/headsigns';
import type { OfficialNames } from '../names/stopLabel';
import type { HeadsignNamer } from '../stopGroups/bilingualNames';

export class HeadsignCollector {
  private readonly headsigns = new DistinctStrings();
  private readonly indexByNames = new Map<OfficialNames, number>();

  constructor(private readonly getOfficialNames: HeadsignNamer) {}

  /** Returns the index of the headsign in `TimetableData.headsigns`. */
  add(names: OfficialNames): number {
    return getOrInsert(this.indexByNames, names, () =>
      this.headsigns.add(JSON.stringify(createHeadsigns(this.getOfficialNames(names)))),
    );
  }

  toStringTable(): StringTable {
    return createStringTable(this.headsigns.values);
  }
}
