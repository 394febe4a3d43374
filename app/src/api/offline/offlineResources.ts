import { departuresResponseSchema, operatorsResponseSchema, stopResponseSchema } from '@transit/core';
import type { DeparturesResponse, Language, OperatorsResponse, StopResponse } from '@transit/core';
import type { QueryKey } from '@tanstack/react-query';
import type { AppStorage } from '../../storage/appStorage';
import type { ApiClient } from '../client/apiClient';
import type { StopIdResolver } from './stopIdResolver';

export interface OfflineResource<Body> {
  queryKey: QueryKey;
  /** Also saves the response. */
  fetchResponse: (signal: AbortSignal) => Promise<Body>;
  findSavedResponse: () => Promise<Body | null>;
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
      fetchResponse: (signal) =>
        this.requestForStop('departures', stopId, (currentId) =>
          this.client.getDepartures({ stopId: currentId }, language, signal),
        ),
      findSavedResponse: () =>
        this.storage.responses.findResponse(this.getCacheKey('departures', stopId), departuresResponseSchema),
    };
  }

  getStop(stopId: string): OfflineResource<StopResponse> {
    return {
      queryKey: ['stop', stopId],
      fetchResponse: (signal) =>
        this.requestForStop('stop', stopId, (currentId) => this.client.getStop(currentId, signal)),
      findSavedResponse: async () => {
        const response = await this.storage.responses.findResponse(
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
      fetchResponse: async (signal) =>
        this.saveResponse(OPERATORS_CACHE_KEY, await this.client.getOperators(signal)),
      findSavedResponse: () =>
        this.storage.responses.findResponse(OPERATORS_CACHE_KEY, operatorsResponseSchema),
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
    return this.saveResponse(this.getCacheKey(resourceName, stopId), body);
  }

  private saveResponse<Body>(cacheKey: string, body: Body): Body {
    // A full disk must not hide live data, and the next response is saved again.
    this.storage.responses.saveResponse(cacheKey, body).catch(() => undefined);
    return body;
  }
}
