import { BELGIUM_BOUNDS, isInBounds } from '@transit/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Position } from '../../../services/location';
import { useServices } from '../../../services/servicesContext';
import { useLocation } from '../../../services/useLocation';
import { useShowToast } from '../../../ui';
import { COUNTRY_FOCUS } from '../camera/focus';
import type { MapFocus } from '../camera/viewport';
import { STREET_ZOOM } from '../camera/zoomLevels';

const EXACT_POSITION_ZOOM = 15;

interface RiderFocus {
  focus: MapFocus | null;
  locateRider: () => void;
}

function getPositionFocus(position: Position | null, key: string): MapFocus {
  if (position === null || !isInBounds(position, BELGIUM_BOUNDS)) return { ...COUNTRY_FOCUS, key };
  return { key, coordinates: [position] };
}

/**
 * The camera focus while nothing is selected: the country, then the rider's first position.
 * After a selection it is null, so that closing a sheet leaves the camera where it is.
 */
export function useRiderFocus(hasSelection: boolean): RiderFocus {
  const { t } = useTranslation();
  const { location } = useServices();
  const { position, isApproximate, requestPosition } = useLocation();
  const showToast = useShowToast();
  const [focus, setFocus] = useState<MapFocus | null>(COUNTRY_FOCUS);
  const locateCountRef = useRef(0);

  useEffect(() => {
    if (hasSelection) setFocus(null);
    else if (position && focus === COUNTRY_FOCUS) setFocus(getPositionFocus(position, 'first position'));
  }, [hasSelection, position, focus]);

  async function focusOnPosition(): Promise<void> {
    const currentPosition = await requestPosition();
    if (currentPosition === null && (await location.getPermission()) === 'granted') {
      showToast({ message: t('map.location.notFound'), isError: true });
      return;
    }
    locateCountRef.current += 1;
    setFocus(getPositionFocus(currentPosition, `position ${locateCountRef.current}`));
  }

  const maxZoom = isApproximate ? STREET_ZOOM : EXACT_POSITION_ZOOM;
  return { focus: focus && { ...focus, maxZoom }, locateRider: () => void focusOnPosition() };
}
