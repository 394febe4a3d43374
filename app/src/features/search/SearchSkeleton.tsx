import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, Row, SIZE, Skeleton, SkeletonBlock, SPACING } from '../../ui';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%'] as const;

export function SearchSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width={120} height={12} />
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} gap={SPACING.md}>
          <SkeletonBlock width={SIZE.compactControl} height={SIZE.compactControl} radius={RADIUS.capsule} />
          <View style={styles.text}>
            <SkeletonBlock width={width} height={16} />
            <SkeletonBlock width="36%" height={12} />
          </View>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.gutter, gap: 25 },
  text: { flex: 1, gap: 6 },
});
