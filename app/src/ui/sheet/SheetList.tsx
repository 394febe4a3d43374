import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { SheetScrollView } from './SheetScrollView';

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
