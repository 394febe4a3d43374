import { gzipSync } from 'node:zlib';
import { describeFailedPoll } from './describeFailedPoll';

const limits = { maxBodyBytes: 10_000 };
const body = Buffer.alloc(10_001);

describeFailedPoll('an endless body', {
  limits,
  responder: (response) => response.write(body),
  expectedFault: 'oversizedBody',
});

describeFailedPoll('a body that exceeds the limit after Content-Encoding', {
  limits,
  responder: (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(body)),
  expectedFault: 'oversizedBody',
});

describeFailedPoll('a body that exceeds the limit after undeclared gzip', {
  limits,
  responder: (response) => response.end(gzipSync(body)),
  expectedFault: 'oversizedBody',
});
