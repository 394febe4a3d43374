import type { ReactElement } from 'react';
import {
  createThemedStyles,
  Icon,
  MAX_MAP_TEXT_SCALE,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  TextButton,
  type BannerProps,
} from '../../../ui';

/** A capsule that floats over the top of the map. */
export function MapBanner({
  icon,
  message,
  action,
}: Pick<BannerProps, 'icon' | 'message' | 'action'>): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-live="polite" gap={SPACING.md} style={styles.banner}>
      <Row style={styles.content}>
        <Icon icon={icon} size={16} color="onInverse" />
        <Text
          weight="semibold"
          color="onInverse"
          maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </Row>
      {action && (
        <TextButton {...action} color="actionOnInverse" maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  banner: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZE.compactControl,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.inverse,
    boxShadow: floatingShadow,
  },
  content: { flexShrink: 1 },
  message: { flexShrink: 1, paddingVertical: 6, fontSize: 14, lineHeight: 18 },
}));
