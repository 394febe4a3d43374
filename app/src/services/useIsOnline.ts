import { useStore } from '@nanostores/react';
import { useServices } from './servicesContext';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.isOnline);
}
