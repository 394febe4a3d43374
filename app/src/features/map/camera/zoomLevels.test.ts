import { getBoundsAround } from '@transit/core';
import { findLoadingBounds } from './zoomLevels';

const center = { lat: 50.846, lon: 4.352 };
const bounds = getBoundsAround(center, 10_000);

it('loads only stations and trains below zoom 10', () => {
  expect(findLoadingBounds({ bounds, center, zoom: 9.99 })).toBeNull();
});

it('loads every stop and vehicle of the area from zoom 10', () => {
  expect(findLoadingBounds({ bounds, center, zoom: 10 })).not.toBeNull();
});
