import type { ReactElement } from 'react';
import { Banner, createThemedStyles, RADIUS, SPACING, type BannerProps } from '../../../ui';

/** A dark capsule that floats over the top of the map. */
export function MapBanner(props: Pick<BannerProps, 'icon' | 'message' | 'action'>): ReactElement {
  return <Banner {...props} tone="inverse" style={useStyles().banner} />;
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.inverse,
    boxShadow: floatingShadow,
  },
}));
