import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/servicesContext';
import { useIsOnline } from '../../services/useIsOnline';
import { useLanguage } from '../../storage/storageHooks';
import { useTheme, type ThemeName } from '../../ui';
import { LAND_COLORS } from './layers/layerTokens';

interface MapStyleState {
  mapStyle: string | StyleSpecification;
  /** Differs for each style. */
  key: string;
  hasFailed: boolean;
  setHasFailed: (hasFailed: boolean) => void;
}

function buildFallbackStyle(themeName: ThemeName): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'land', type: 'background', paint: { 'background-color': LAND_COLORS[themeName] } }],
  };
}

/** Gives the backend's style, or a plain background from its failure until a retry or a reconnection. */
export function useMapStyle(): MapStyleState {
  const { apiBaseUrl } = useServices();
  const themeName = useTheme().name;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isOnline) setHasFailed(false);
  }, [isOnline]);

  if (hasFailed) return { mapStyle: buildFallbackStyle(themeName), key: themeName, hasFailed, setHasFailed };
  const styleUrl = `${apiBaseUrl}/map/style.json?theme=${themeName}&lang=${language}`;
  return { mapStyle: styleUrl, key: styleUrl, hasFailed, setHasFailed };
}
