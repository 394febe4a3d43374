import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

/** Scrolls short content inside a `Sheet`. BottomSheetScrollView needs a flat `contentContainerStyle`. */
export function SheetScrollView({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps): ReactElement {
  return (
    <BottomSheetScrollView {...props} contentContainerStyle={StyleSheet.flatten(contentContainerStyle)}>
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
