import { TEST_PORTAL_KEY } from '../polling/createTestPoller';
import { describeFailedPoll } from './describeFailedPoll';

describeFailedPoll('status 401', {
  responder: (response) => response.writeHead(401).end(`Invalid subscription key ${TEST_PORTAL_KEY}`),
  expectedFault: 'unauthorized',
});
