import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, SIZE, Skeleton, SkeletonBlock, SPACING } from '../../../ui';
import { RESULT_CARD_HEIGHT } from './ResultCard';

export function ResultsSkeleton({ cardCount = 4 }: { cardCount?: number }): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} isPadded style={styles.card}>
          <Row isSpread>
            <SkeletonBlock width={128} height={18} />
            <SkeletonBlock width={52} height={16} />
          </Row>
          <SkeletonBlock width="100%" height={SIZE.lineBadgeHeight} />
          <Row isSpread>
            <SkeletonBlock width="50%" height={12} />
            <SkeletonBlock width={76} height={18} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.cardGap },
  card: { height: RESULT_CARD_HEIGHT, justifyContent: 'space-between' },
});
