import type { Route } from '@transit/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LineBadge, Row, SPACING, Text } from '../../ui';

interface StopLinesProps {
  routes: readonly Route[];
  omittedCount: number;
}

/** Hidden from screen readers, because the label of the row names the lines. */
export function StopLines({ routes, omittedCount }: StopLinesProps): ReactElement {
  return (
    <Row aria-hidden gap={SPACING.xs} isWrapping>
      {routes.map((route) => (
        <LineBadge key={route.id} route={route} style={styles.badge} />
      ))}
      {omittedCount > 0 && (
        <Text variant="detail" weight="medium" color="secondary">{`+${omittedCount}`}</Text>
      )}
    </Row>
  );
}

// Smaller than in a departure row, where the line is the subject.
const styles = StyleSheet.create({ badge: { minWidth: 28, minHeight: 0 } });
