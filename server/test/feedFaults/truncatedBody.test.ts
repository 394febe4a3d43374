import { gzipSync } from 'node:zlib';
import { encodeDelay } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';
import { describeFailedPoll } from './describeFailedPoll';

const body = encodeDelay(parseTestTime('10:01'), 'Bus', 600);

describeFailedPoll('a truncated message', {
  responder: (response) => response.end(body.subarray(0, -4)),
  expectedFault: 'invalidBody',
});

describeFailedPoll('a truncated gzip stream', {
  responder: (response) => response.end(gzipSync(body).subarray(0, -12)),
  expectedFault: 'invalidBody',
});

describeFailedPoll('an empty body', {
  responder: (response) => response.end(),
  expectedFault: 'invalidBody',
});

describeFailedPoll('a connection that closes before Content-Length is reached', {
  responder: (response) =>
    response.writeHead(200, { 'content-length': body.length * 2 }).write(body, () => response.destroy()),
  expectedFault: 'networkError',
});
