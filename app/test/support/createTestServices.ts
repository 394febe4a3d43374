import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import {
  createFakeServices,
  type FakeServiceOptions,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { createFakeMapService, type FakeMapService } from '../fakeMapService';

export type TestServices = FakeServices<FakeMapService>;

export async function createTestServices(options: FakeServiceOptions = {}): Promise<TestServices> {
  const services = createFakeServices({ ...options, sqlJs: await initSqlJs(), map: createFakeMapService() });
  services.notifications.canRunInBackground = Platform.OS === 'android';
  return services;
}
