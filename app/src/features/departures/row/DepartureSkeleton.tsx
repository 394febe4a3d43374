import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, SIZE, Skeleton, SkeletonBlock, SPACING } from '../../../ui';
import { DEPARTURE_ROW_HEIGHT } from './DepartureRow';

export function DepartureSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={SPACING.md} style={styles.row}>
          <SkeletonBlock width={SIZE.lineBadgeColumn} height={SIZE.lineBadgeHeight} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={16} />
            <SkeletonBlock width="40%" height={12} />
          </View>
          <SkeletonBlock width={48} height={20} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { height: DEPARTURE_ROW_HEIGHT, paddingHorizontal: SPACING.gutter },
  lines: { flex: 1, gap: SPACING.sm },
});
