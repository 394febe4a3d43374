import type { ComponentProps, ReactElement } from 'react';
import { createThemedStyles, RADIUS, Row, SPACING } from '../../../ui';

/** A row that floats over the bottom of the map. */
export function MapCaption(props: Omit<ComponentProps<typeof Row>, 'style'>): ReactElement {
  return <Row {...props} style={useStyles().caption} />;
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  caption: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
}));
