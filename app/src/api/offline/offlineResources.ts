import { departuresResponseSchema, operatorsResponseSchema, stopResponseSchema } from '@transit/core';
import type { DeparturesResponse, Language, OperatorsResponse, StopResponse } from '@transit/core';
import type { QueryKey } from '@tanstack/react-query';
import type { AppStorage } from '../../storage/appStorage';
import type { ApiClient } from '../client/apiClient';
import type { StopIdResolver } from './stopIdResolver';

export interface OfflineResource<Body> {
  queryKey: QueryKey;
  /** Also saves the response. */
  request: (signal: AbortSignal) => Promise<Body>;
  findSaved: () => Promise<Body | null>;
}

const OPERATORS_CACHE_KEY = 'operators';

/** The responses that stay readable without a connection. */
export class OfflineResources {
  constructor(
    private readonly client: ApiClient,
    private readonly storage: AppStorage,
    private readonly stopIds: StopIdResolver,
  ) {}

  getDepartures(stopId: string, language: Language): OfflineResource<DeparturesResponse> {
    return {
      queryKey: ['departures', stopId, language],
      request: (signal) =>
        this.requestForStop('departures', stopId, (currentId) =>
          this.client.getDepartures({ stopId: currentId }, language, signal),
        ),
      findSaved: () =>
        this.storage.responses.find(this.getCacheKey('departures', stopId), departuresResponseSchema),
    };
  }

  getStop(stopId: string): OfflineResource<StopResponse> {
    return {
      queryKey: ['stop', stopId],
      request: (signal) =>
        this.requestForStop('stop', stopId, (currentId) => this.client.getStop(currentId, signal)),
      findSaved: async () => {
        const response = await this.storage.responses.find(
          this.getCacheKey('stop', stopId),
          stopResponseSchema,
        );
        if (response) return response;
        const stop = await this.storage.stops.findById(stopId);
        return stop && { stop, members: [], routes: [] };
      },
    };
  }

  getOperators(): OfflineResource<OperatorsResponse> {
    return {
      queryKey: ['operators'],
      request: async (signal) => this.save(OPERATORS_CACHE_KEY, await this.client.getOperators(signal)),
      findSaved: () => this.storage.responses.find(OPERATORS_CACHE_KEY, operatorsResponseSchema),
    };
  }

  private getCacheKey(resourceName: string, stopId: string): string {
    return `${resourceName} ${this.stopIds.getCurrentId(stopId)}`;
  }

  private async requestForStop<Body>(
    resourceName: string,
    stopId: string,
    sendRequest: (currentId: string) => Promise<Body>,
  ): Promise<Body> {
    const body = await this.stopIds.requestWithCurrentIds([stopId], () =>
      sendRequest(this.stopIds.getCurrentId(stopId)),
    );
    return this.save(this.getCacheKey(resourceName, stopId), body);
  }

  private save<Body>(cacheKey: string, body: Body): Body {
    // A full disk must not hide live data, and the next response is saved again.
    this.storage.responses.save(cacheKey, body).catch(() => undefined);
    return body;
  }
}
