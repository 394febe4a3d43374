import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, SectionHeader, SIZE, Skeleton, SkeletonBlock, SPACING } from '../../../ui';
import { ALERT_CARD_HEIGHT } from './AlertCard';

const CARD_COUNT = 3;

export function AlertSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('alerts.sections.current')} />
      <Skeleton style={styles.list}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} isPadded style={styles.card}>
            <SkeletonBlock width="75%" height={18} />
            <Row isSpread>
              <SkeletonBlock width={96} height={22} />
              <SkeletonBlock width={SIZE.lineBadgeColumn} height={SIZE.lineBadgeHeight} />
            </Row>
            <SkeletonBlock width="100%" height={14} />
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="35%" height={12} />
          </Card>
        ))}
      </Skeleton>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.cardGap },
  card: { height: ALERT_CARD_HEIGHT, justifyContent: 'space-between' },
});
