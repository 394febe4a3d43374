import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPress } from '../../services/map';
import { useServices } from '../../services/servicesContext';
import { SIZE, SPACING } from '../../ui';
import { useMapCamera } from './camera/useMapCamera';
import { getViewport, type MapFocus, type MapFrame, type MapViewport } from './camera/viewport';
import { MAX_ZOOM, MIN_ZOOM } from './camera/zoomLevels';
import { MapBanner } from './controls/MapBanner';
import { MapFooter } from './controls/MapFooter';
import { StatusBarScrim } from './controls/StatusBarScrim';
import { findPressedTarget } from './findPressedTarget';
import { PRESSABLE_STOP_LAYER_IDS } from './layers/stopLayers';
import { PRESSABLE_VEHICLE_LAYER_IDS } from './layers/vehicleLayers';
import type { MapTarget } from './overlays/features';
import { IsFallbackStyleContext } from './overlays/FeatureSource';
import { useMapStyle } from './useMapStyle';

const PRESSABLE_LAYER_IDS = [...PRESSABLE_STOP_LAYER_IDS, ...PRESSABLE_VEHICLE_LAYER_IDS];
const PRESS_RADIUS_POINTS = 18;
const CLUSTER_ZOOM_STEP = 2;
/** A sheet that covers more of the map no longer moves the camera. */
const MAX_COVERED_SHARE = 0.75;
const ATTRIBUTION_HEIGHT_POINTS = 18;
const BAR_HEIGHT_POINTS = SIZE.touchTarget + SPACING.sm;

export interface TransitMapProps {
  focus: MapFocus | null;
  /** The height that the resting sheet covers. */
  bottomInset: number;
  /** The sheet's `animatedPosition`, with which the attribution follows a drag. */
  sheetPosition?: SharedValue<number>;
  /** One row of controls under the status bar. */
  topBar?: ReactNode;
  /** One row of controls above the sheet. */
  bottomBar?: ReactNode;
  /**
   * `false` keeps the banner's space free. If its appearance moved the camera, the new view would start
   * a new request, whose status would remove the banner again.
   */
  banner?: ReactNode;
  /** The rider has moved the camera, which no longer follows `focus`. */
  onFocusLeave?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
  onTargetPress?: (target: MapTarget) => void;
  /** Overlays, from bottom to top. */
  children: ReactNode;
}

/** The base map with its camera and attribution. It fills its parent. */
export function TransitMap(props: TransitMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices().map;
  const { mapStyle, key: styleKey, hasFailed, setHasFailed } = useMapStyle();
  const safeAreaTop = useSafeAreaInsets().top;
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const frame: MapFrame = {
    width,
    height,
    topInset: safeAreaTop + (props.topBar || props.banner !== undefined ? BAR_HEIGHT_POINTS : 0),
    bottomInset: Math.min(props.bottomInset + ATTRIBUTION_HEIGHT_POINTS, height * MAX_COVERED_SHARE),
  };
  const { camera, transition, moveCamera, stopFollowingFocus, setRestingCamera } = useMapCamera(
    props.focus,
    frame,
    styleKey,
  );

  const reportViewport = useEffectEvent(() => props.onViewportChange?.(getViewport(camera, frame)));
  useEffect(() => reportViewport(), [camera, frame.bottomInset]);

  function leaveFocus(): void {
    stopFollowingFocus();
    props.onFocusLeave?.();
  }

  function handlePress(press: MapPress): void {
    const target = findPressedTarget(press, camera.zoom);
    if (target?.type === 'cluster') {
      leaveFocus();
      moveCamera({ center: press.coordinate, zoom: camera.zoom + CLUSTER_ZOOM_STEP });
    } else if (target) {
      props.onTargetPress?.(target);
    }
  }

  return (
    // A hidden screen can report an empty layout.
    <View style={styles.map} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
      <MapView
        key={styleKey}
        mapStyle={mapStyle}
        cameraTransition={transition}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        pressableLayerIds={PRESSABLE_LAYER_IDS}
        pressRadiusPoints={PRESS_RADIUS_POINTS}
        accessibilityLabel={t('map.label')}
        onPress={handlePress}
        onGestureStart={leaveFocus}
        onCameraChange={setRestingCamera}
        onStyleError={() => setHasFailed(true)}
      >
        <IsFallbackStyleContext value={hasFailed}>{props.children}</IsFallbackStyleContext>
      </MapView>
      <StatusBarScrim height={safeAreaTop + SPACING.gutter} />
      <MapFooter
        sheetPosition={props.sheetPosition}
        restingPosition={height - props.bottomInset}
        minPosition={frame.topInset + SPACING.xl + (props.bottomBar ? BAR_HEIGHT_POINTS : 0)}
      >
        {props.bottomBar}
      </MapFooter>
      <View style={[styles.header, { top: safeAreaTop + SPACING.sm }]}>
        {props.topBar}
        {props.banner}
        {hasFailed && (
          <MapBanner
            icon={MapIcon}
            message={t('map.styleFailed')}
            action={{ label: t('general.retry'), onPress: () => setHasFailed(false) }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
