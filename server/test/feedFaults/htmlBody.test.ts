import { describeFailedPoll } from './describeFailedPoll';

describeFailedPoll('an HTML page with status 200', {
  responder: (response) => response.end('<!DOCTYPE html><html><body>Maintenance</body></html>'),
  expectedFault: 'invalidBody',
});
