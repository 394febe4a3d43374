import type { IncomingMessage, ServerResponse } from 'node:http';
import type { LiveFeed } from '../../src/realtime/liveFeed';
import { startLoopbackServer } from '../startLoopbackServer';

export type Responder = (response: ServerResponse) => void;

export interface FeedServer {
  baseUrl: string;
  /** Sets how the feed's first endpoint is answered from now on. */
  setResponder(feed: LiveFeed, responder: Responder): void;
  /** Returns the requests for the feed's first endpoint, or all requests. */
  getRequests(feed?: LiveFeed): IncomingMessage[];
}

/** Starts a loopback server, which closes when the test ends. */
export async function startFeedServer(defaultResponder: Responder): Promise<FeedServer> {
  const respondersByPath = new Map<string | undefined, Responder>();
  const { url: baseUrl, requests } = await startLoopbackServer((request, response) =>
    (respondersByPath.get(request.url) ?? defaultResponder)(response),
  );
  return {
    baseUrl,
    setResponder: (feed, responder) => respondersByPath.set(feed.endpoints[0].path, responder),
    getRequests: (feed) => requests.filter(({ url }) => !feed || url === feed.endpoints[0].path),
  };
}
