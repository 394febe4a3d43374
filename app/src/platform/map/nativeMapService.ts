import { OfflineManager } from '@maplibre/maplibre-react-native';
import type { MapService } from '../../services/map';
import { NativeMapSource } from './NativeMapSource';
import { NativeMapView } from './NativeMapView';

export const nativeMapService: MapService = {
  MapView: NativeMapView,
  MapSource: NativeMapSource,
  clearCache: () => OfflineManager.clearAmbientCache(),
};
