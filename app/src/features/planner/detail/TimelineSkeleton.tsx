import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, SIZE, Skeleton, SkeletonBlock, SPACING } from '../../../ui';

const NAME_WIDTHS = ['64%', '52%', '70%'] as const;

export function TimelineSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {NAME_WIDTHS.map((width) => (
        <Row key={width} gap={SPACING.gutter} style={styles.row}>
          <SkeletonBlock width={44} height={18} />
          <SkeletonBlock width={6} height={92} />
          <View style={styles.text}>
            <SkeletonBlock width={width} height={18} />
            <SkeletonBlock width="44%" height={SIZE.lineBadgeHeight} />
            <SkeletonBlock width="76%" height={12} />
          </View>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.gutter },
  row: { alignItems: 'flex-start' },
  text: { flex: 1, gap: SPACING.md },
});
