import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../primitives/useBackButton';
import { SurfaceContext } from '../theme/surfaceContext';
import { createThemedStyles } from '../theme/themeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { useToastClearance } from '../toast/ToastProvider';
import { useCoveredHeight } from './useCoveredHeight';

const HANDLE_BAR_HEIGHT = 5;
export const SHEET_HANDLE_HEIGHT = HANDLE_BAR_HEIGHT + 2 * SPACING.sm;

interface SheetProps {
  /** Ascending heights above the footer, in points or as percentages such as `'50%'`. */
  snapPoints: (number | string)[];
  /** The snap point to rest at; changing it moves the sheet. */
  index?: number;
  /** Handles Android's back button while the screen is focused. */
  onBack?: () => void;
  /** Reports how much of the parent the resting sheet and its footer cover, for the map's camera padding. */
  onHeightChange?: (height: number) => void;
  /** Receives the distance from the top of the parent to the top of the sheet on every frame. */
  animatedPosition?: SharedValue<number>;
  /** Stays at the bottom at every snap point. */
  footer?: ReactNode;
  /** Covers the bottom of the content, so that nothing moves when it appears. A collapsed sheet hides it. */
  banner?: ReactNode;
  children: ReactNode;
}

// The library's own handle and background carry English accessibility labels.
function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A draggable sheet over the map. It fills its parent and lets touches outside itself through. */
export function Sheet({
  onBack,
  onHeightChange,
  footer,
  banner,
  children,
  ...sheetProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const [restingIndex, setRestingIndex] = useState(sheetProps.index ?? 0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const snapPoint = sheetProps.snapPoints[restingIndex];
  const { footerHeight, onSheetAreaLayout, onFooterLayout } = useCoveredHeight({
    snapPoint,
    topInset,
    onHeightChange,
  });
  useToastClearance(footerHeight);
  useBackButton(useIsFocused() ? onBack : undefined);

  return (
    <SurfaceContext value="card">
      <View style={styles.parent}>
        <View style={styles.sheetArea} onLayout={onSheetAreaLayout}>
          <BottomSheet
            {...sheetProps}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={topInset}
            enableDynamicSizing={false}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onChange={(index) => setRestingIndex(index)}
          >
            {children}
            {/* Lets the end of the content scroll clear of the banner. */}
            <View style={{ height: bannerHeight }} />
          </BottomSheet>
          <View
            style={styles.banner}
            onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
          >
            {restingIndex > 0 && banner}
          </View>
        </View>
        <View style={footer ? styles.footer : null} onLayout={onFooterLayout}>
          {footer}
        </View>
      </View>
    </SurfaceContext>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  parent: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  sheetArea: { flex: 1, pointerEvents: 'box-none' },
  banner: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.card },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: HANDLE_BAR_HEIGHT,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.muted,
    opacity: 0.6,
  },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
