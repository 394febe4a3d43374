import { describeFailedPoll } from './describeFailedPoll';

describeFailedPoll('a connection reset', {
  responder: (response) => response.socket?.resetAndDestroy(),
  expectedFault: 'networkError',
});
