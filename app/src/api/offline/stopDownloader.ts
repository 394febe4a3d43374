import { stopsResponseSchema } from '@transit/core';
import { z } from 'zod';
import type { BackendConnection } from '../../services/appServices';
import { BRUSSELS_CENTER } from '../../storage/cache/stopCache';
import type { StopPortion, StopPortionRepository } from '../../storage/cache/stopPortionRepository';
import { requestJson } from '../client/requestJson';
import { CELL_PORTIONS, sortPortionsByPriority, STATIONS_PORTION } from './stopPortions';

/** The stops that are validated and written between two turns of the event loop. */
export const STOP_BATCH_SIZE = 100;

const PORTIONS = [STATIONS_PORTION, ...CELL_PORTIONS];

const unvalidatedStopsSchema = z.object({ stops: z.array(z.unknown()) });

/** Fills the stop cache one portion at a time. An interrupted download resumes at the missing portions. */
export class StopDownloader {
  /** The centre of the area that the rider viewed last. The nearest cells are downloaded first. */
  viewCenter = BRUSSELS_CENTER;

  constructor(
    private readonly connection: BackendConnection,
    private readonly repository: StopPortionRepository,
    private readonly onPortionChange: (portion: StopPortion) => void,
  ) {}

  async hasAllPortions(): Promise<boolean> {
    const versions = await this.repository.getVersionsByPortionId();
    return PORTIONS.every(({ id }) => versions.has(id));
  }

  async downloadSnapshot(snapshotVersion: string, signal: AbortSignal): Promise<void> {
    const versions = await this.repository.getVersionsByPortionId();
    const pendingPortions = PORTIONS.filter(
      ({ id }) => versions.get(id)?.snapshotVersion !== snapshotVersion,
    );
    const takeNextPortion = (): StopPortion | undefined =>
      sortPortionsByPriority(pendingPortions, this.viewCenter).shift();

    for (let portion = takeNextPortion(); portion; portion = takeNextPortion()) {
      await this.downloadPortion(portion, snapshotVersion, versions.get(portion.id)?.etag, signal);
    }
  }

  private async downloadPortion(
    portion: StopPortion,
    snapshotVersion: string,
    storedEtag: string | null | undefined,
    signal: AbortSignal,
  ): Promise<void> {
    const { west, south, east, north } = portion.bounds;
    const { body, etag } = await requestJson(this.connection, {
      path: '/stops',
      parameters: {
        bbox: [west, south, east, north].join(),
        modes: portion.isStationsOnly ? 'rail' : undefined,
      },
      etag: storedEtag,
      signal,
    });

    if (body !== undefined) {
      await this.saveInBatches(unvalidatedStopsSchema.parse(body).stops, snapshotVersion, signal);
      await this.repository.removeOutdatedStops(portion, snapshotVersion);
      this.onPortionChange(portion);
    }
    // After a cache reset the portion's earlier batches are gone, so it must not count as complete.
    signal.throwIfAborted();
    await this.repository.saveVersion(portion, { snapshotVersion, etag });
  }

  private async saveInBatches(stops: unknown[], snapshotVersion: string, signal: AbortSignal): Promise<void> {
    for (let startIndex = 0; startIndex < stops.length; startIndex += STOP_BATCH_SIZE) {
      signal.throwIfAborted();
      const batch = stopsResponseSchema.parse({
        stops: stops.slice(startIndex, startIndex + STOP_BATCH_SIZE),
      });
      await this.repository.saveStops(batch.stops, snapshotVersion);
    }
  }
}
