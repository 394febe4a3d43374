import type { Headsigns } from '@transit/core';
import { DistinctStrings } from '../../arrays/distinctStrings';
import { createStringTable, type StringTable } from '../../arrays/stringTable';
import type { OfficialNames } from '../names/stopLabel';

export class HeadsignCollector {
  private readonly headsigns = new DistinctStrings();
  private readonly indexByNames = new Map<OfficialNames, number>();

  /** Returns the index of the headsign in `TimetableData.headsigns`. */
  add(names: OfficialNames): number {
    const storedIndex = this.indexByNames.get(names);
    if (storedIndex !== undefined) return storedIndex;

    const headsigns: Headsigns = {
      headsign: names.localName,
      headsignNl: names.nameNl,
      headsignFr: names.nameFr,
    };
    const headsignIndex = this.headsigns.add(JSON.stringify(headsigns));
    this.indexByNames.set(names, headsignIndex);
    return headsignIndex;
  }

  toStringTable(): StringTable {
    return createStringTable(this.headsigns.values);
  }
}
