import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import type { LiveFeed } from '../../src/realtime/liveFeed';

export type Responder = (response: ServerResponse) => void;

export interface FeedServer {
  baseUrl: string;
  /** Sets how the feed's first endpoint is answered from now on. */
  respond(feed: LiveFeed, responder: Responder): void;
  /** Returns the requests for the feed's first endpoint, or all requests. */
  getRequests(feed?: LiveFeed): IncomingMessage[];
}

/** Starts a loopback server, which closes when the test ends. */
export async function startFeedServer(defaultResponder: Responder): Promise<FeedServer> {
  const respondersByPath = new Map<string | undefined, Responder>();
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    (respondersByPath.get(request.url) ?? defaultResponder)(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    respond: (feed, responder) => respondersByPath.set(feed.endpoints[0].path, responder),
    getRequests: (feed) => requests.filter(({ url }) => !feed || url === feed.endpoints[0].path),
  };
}
