import { getBoundsAround } from '@transit/core';
import type { AppStorage } from '../../storage/appStorage';
import { getEndpointStops } from '../../storage/endpoints';
import type { StopSummary } from '../../storage/records';
import type { ApiClient } from '../client/apiClient';
import { isNotFoundError } from '../client/apiError';
import { findSuccessorStop, MAX_SAME_NAME_DISTANCE_METERS } from './successorStop';

/** Keeps stored stops working when a new timetable changes their ids. */
export class StopIdResolver {
  private readonly currentIdByPreviousId = new Map<string, string>();

  constructor(
    private readonly client: ApiClient,
    private readonly storage: AppStorage,
  ) {}

  getCurrentId(stopId: string): string {
    return this.currentIdByPreviousId.get(stopId) ?? stopId;
  }

  /** After a 404, looks for successors of `stopIds` and repeats `sendRequest`, which must use `getCurrentId`. */
  async requestWithCurrentIds<Body>(stopIds: string[], sendRequest: () => Promise<Body>): Promise<Body> {
    const sentIds = stopIds.map((stopId) => this.getCurrentId(stopId));
    try {
      return await sendRequest();
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      await Promise.all(stopIds.map((stopId) => this.replaceWithSuccessor(stopId)));
      if (stopIds.every((stopId) => sentIds.includes(this.getCurrentId(stopId)))) throw error;
      return sendRequest();
    }
  }

  private async replaceWithSuccessor(stopId: string): Promise<void> {
    const previousStop = this.findSavedStop(stopId) ?? (await this.storage.stops.findById(stopId));
    if (!previousStop) return;

    const bounds = getBoundsAround(previousStop, MAX_SAME_NAME_DISTANCE_METERS);
    const successor = findSuccessorStop(previousStop, (await this.client.getStops({ bounds })).stops);
    if (!successor || successor.id === stopId) return;

    this.currentIdByPreviousId.set(stopId, successor.id);
    const { favourites, savedRoutes, recentSearches } = this.storage;
    for (const repository of [favourites, savedRoutes, recentSearches])
      repository.replaceStop(stopId, successor);
  }

  private findSavedStop(stopId: string): StopSummary | undefined {
    const { favourites, savedRoutes, recentSearches } = this.storage;
    const routeEndpoints = savedRoutes.items
      .get()
      .flatMap(({ origin, destination }) => [origin, destination]);
    const savedStops = [
      ...favourites.items.get().map(({ stop }) => stop),
      ...getEndpointStops([...routeEndpoints, ...recentSearches.items.get()]),
    ];
    return savedStops.find(({ id }) => id === stopId);
  }
}
