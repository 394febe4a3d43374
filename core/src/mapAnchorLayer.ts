/** An invisible layer of every base style. The app inserts the markers that town names cover just below it. */
export const MAP_ANCHOR_LAYER = {
  id: 'below-town-labels',
  type: 'background',
  layout: { visibility: 'none' },
} as const;
