import type { MapStyleQuery } from '@transit/core';

const LIGHT_PALETTE = {
  land: '#F4F3EE',
  foreignLand: '#EAE9E5',
  builtUp: '#E9E6DF',
  wood: '#DBE7D3',
  water: '#BBD6E6',
  building: '#E4E1DA',
  buildingEdge: '#D9D5CC',
  road: '#FFFFFF',
  roadEdge: '#D9D5CC',
  rail: '#A3A8B3',
  border: '#9A93A8',
  primaryLabel: '#2B3138',
  secondaryLabel: '#59626C',
  foreignLabel: '#686F77',
  waterLabel: '#3C6683',
};

export type MapPalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: MapPalette = {
  land: '#191C21',
  foreignLand: '#121418',
  builtUp: '#20242A',
  wood: '#1A2622',
  water: '#10283A',
  building: '#272B32',
  buildingEdge: '#2D323A',
  road: '#373D47',
  roadEdge: '#1B1E23',
  rail: '#566072',
  border: '#7A7590',
  primaryLabel: '#D9DDE2',
  secondaryLabel: '#A2ABB5',
  foreignLabel: '#7F8893',
  waterLabel: '#7FA9C6',
};

export const MAP_PALETTES: Record<MapStyleQuery['theme'], MapPalette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};
