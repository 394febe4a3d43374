import { BELGIUM_BOUNDS } from '@transit/core';
import { COUNTRY_FOCUS, getStopFocus } from './focus';
import { getFocusCamera, getViewport } from './viewport';
import { findLoadingBounds } from './zoomLevels';

const FRAME = { width: 390, height: 760, topInset: 100, bottomInset: 100 };
const LOUISE = { lat: 50.83555, lon: 4.35555 };

it('fits the whole country on a phone', () => {
  const { bounds, zoom } = getViewport(getFocusCamera(COUNTRY_FOCUS, FRAME), FRAME);

  expect(zoom).toBeCloseTo(6.07, 2);
  expect(bounds.west).toBeLessThan(BELGIUM_BOUNDS.west);
  expect(bounds.east).toBeGreaterThan(BELGIUM_BOUNDS.east);
});

it('shows a single coordinate at the maximum zoom', () => {
  expect(getFocusCamera({ key: 'stop', coordinates: [LOUISE], maxZoom: 15 }, FRAME).zoom).toBe(15);
});

it('keeps a stop centred at the zoom of its member stops when one of them is far away', () => {
  const distantMemberStop = { lat: LOUISE.lat + 0.01, lon: LOUISE.lon };

  const camera = getFocusCamera(getStopFocus({ id: 'stop', ...LOUISE }, [distantMemberStop]), FRAME);

  expect(camera).toMatchObject({ center: { lat: expect.closeTo(LOUISE.lat, 5) }, zoom: 15 });
});

it('centres the focus in the part of the map above the sheet', () => {
  const frame = { ...FRAME, bottomInset: 500 };

  const camera = getFocusCamera({ key: 'stop', coordinates: [LOUISE] }, frame);

  expect(camera.center.lat).toBeLessThan(LOUISE.lat);
  expect(getViewport(camera, frame).center.lat).toBeCloseTo(LOUISE.lat, 6);
});

it('loads the same area after a small pan', () => {
  const viewport = getViewport({ center: { lat: 50.85, lon: 4.35 }, zoom: 15 }, FRAME);
  const pannedViewport = getViewport({ center: { lat: 50.851, lon: 4.352 }, zoom: 15 }, FRAME);

  expect(findLoadingBounds(pannedViewport)).toEqual(findLoadingBounds(viewport));
});
