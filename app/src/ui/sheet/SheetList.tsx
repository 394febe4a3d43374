import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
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

function renderScrollComponent(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <SheetScrollView {...props} />;
}

/** A virtualized list that fills the rest of a `Sheet` and shares its drag gesture. */
export function SheetList<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactElement {
  return (
    <LegendList
      recycleItems={false}
      {...props}
      renderScrollComponent={renderScrollComponent}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
