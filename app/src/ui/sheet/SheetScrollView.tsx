import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, type RefreshControlProps, type ScrollViewProps } from 'react-native';

interface SheetScrollViewProps extends Omit<ScrollViewProps, 'refreshControl'> {
  refreshControl?: ReactElement<RefreshControlProps>;
}

/**
 * Scrolls short content inside a `Sheet`. BottomSheetScrollView needs a flat `contentContainerStyle`.
 * A `refreshControl` works at the highest snap point; below it, a pull moves the sheet.
 */
export function SheetScrollView({
  contentContainerStyle,
  children,
  ...props
}: SheetScrollViewProps): ReactElement {
  // The library reads these to release the pull gesture, and on Android to build its own control. Its types omit them.
  const { refreshing, onRefresh } = props.refreshControl?.props ?? {};
  return (
    <BottomSheetScrollView
      {...props}
      {...{ refreshing, onRefresh }}
      contentContainerStyle={StyleSheet.flatten(contentContainerStyle)}
    >
      {children}
    </BottomSheetScrollView>
  );
}
