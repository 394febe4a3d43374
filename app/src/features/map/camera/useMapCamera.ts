import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraTransition, MapCamera } from '../../../services/map';
import { COUNTRY_FOCUS } from './focus';
import { getFocusCamera, type MapFocus, type MapFrame } from './viewport';

const TRANSITION_DURATION_MS = 600;

export interface MapCameraState {
  /** Where the camera last came to rest. */
  camera: MapCamera;
  transition: CameraTransition;
  moveCamera: (camera: MapCamera, durationMs?: number) => void;
  stopFollowingFocus: () => void;
  setRestingCamera: (camera: MapCamera) => void;
}

/** Keeps `focus` in the uncovered part of `frame`. With a null `focus` the camera stays where it is. */
export function useMapCamera(focus: MapFocus | null, frame: MapFrame, styleKey: string): MapCameraState {
  const isReducedMotion = useReducedMotion();
  const focusCamera = focus?.coordinates.length ? getFocusCamera(focus, frame) : null;
  const [camera, setRestingCamera] = useState(() => focusCamera ?? getFocusCamera(COUNTRY_FOCUS, frame));
  const [transition, setTransition] = useState<CameraTransition>({ ...camera, durationMs: 0 });
  const isFollowingFocusRef = useRef(true);

  function moveCamera(targetCamera: MapCamera, durationMs: number = TRANSITION_DURATION_MS): void {
    setTransition({ ...targetCamera, durationMs: isReducedMotion ? 0 : durationMs });
  }

  function stopFollowingFocus(): void {
    isFollowingFocusRef.current = false;
  }

  const followFocus = useEffectEvent(() => {
    if (focusCamera !== null && isFollowingFocusRef.current) moveCamera(focusCamera);
  });

  // Each style mounts a new map view, which must start where the rider left the previous one.
  const restoreCamera = useEffectEvent(() => moveCamera(camera, 0));
  useEffect(() => restoreCamera(), [styleKey]);

  useEffect(() => {
    isFollowingFocusRef.current = true;
  }, [focus?.key]);

  useEffect(
    () => followFocus(),
    [focus?.key, focusCamera?.center.lat, focusCamera?.center.lon, focusCamera?.zoom],
  );

  return { camera, transition, moveCamera, stopFollowingFocus, setRestingCamera };
}
