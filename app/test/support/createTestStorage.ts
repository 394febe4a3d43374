import { createAppStorage } from '../../src/storage/appStorage';
import { createTestServices } from './createTestServices';

export async function createTestStorage() {
  const services = await createTestServices();
  return { ...createAppStorage(services), services, reopenStorage: () => createAppStorage(services) };
}
