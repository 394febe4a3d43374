import { createTestRuntime } from '../test/support/createTestRuntime';
import { createTestServices } from '../test/support/createTestServices';

it('passes the appearance setting to the system', async () => {
  const services = await createTestServices();

  createTestRuntime(services).storage.settings.updateValues({ appearance: 'dark' });

  expect(services.appearance.get()).toBe('dark');
});
