import { createExpression, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { MAP_ANCHOR_LAYER } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { createMapStyle } from './mapStyle';

const ORIGIN = 'https://api.example.org';
const ZOOM_RANGE = { minZoom: 0, maxZoom: 13 };

function getCityLabel(properties, lang) {
  const { layers } = createMapStyle(ORIGIN, ZOOM_RANGE, { theme: 'light', lang });
  const textField = layers.find(({ id }) => id === 'city-label').layout['text-field'];
  return createExpression(textField, 'text-field').value.evaluate({ zoom: 8 }, { type: 'Point', properties });
}

describe('createMapStyle', () => {
  it.each(['light', 'dark'])('is a valid style in the %s theme', (theme) => {
    expect(validateStyleMin(createMapStyle(ORIGIN, ZOOM_RANGE, { theme, lang: 'nl' }))).toEqual([]);
  });

  it('is a valid style without a base map', () => {
    expect(validateStyleMin(createMapStyle(ORIGIN, null, { theme: 'light' }))).toEqual([]);
  });

  it("keeps the anchor of the app's markers without a base map", () => {
    expect(createMapStyle(ORIGIN, null, { theme: 'light' }).layers).toContain(MAP_ANCHOR_LAYER);
  });

  it('takes the zoom range from the archive', () => {
    expect(createMapStyle(ORIGIN, ZOOM_RANGE, { theme: 'light' }).sources.basemap.maxzoom).toBe(13);
  });

  it('refers to no other host', () => {
    const origins = JSON.stringify(createMapStyle(ORIGIN, ZOOM_RANGE, { theme: 'light' })).match(
      /https?:\/\/[^/"]+/g,
    );

    expect(new Set(origins)).toEqual(new Set([ORIGIN]));
  });

  it('keeps a Flemish name in French', () => {
    expect(getCityLabel({ name: 'Antwerpen', 'name:fr': 'Anvers' }, 'fr')).toBe('Antwerpen');
  });

  it('shows the French form of a bilingual name in French', () => {
    expect(getCityLabel({ name: 'Brussel - Bruxelles', 'name:fr': 'Bruxelles' }, 'fr')).toBe('Bruxelles');
  });
});
