import type { Route } from '@transit/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/tokens';
import { LineBadge } from './LineBadge';

export interface LineList {
  routes: readonly Route[];
  /** The number of lines that have no badge. */
  omittedCount?: number;
}

/** Returns the text of a `LineBadgeList`, such as "38, 71, +2". */
export function formatLineList({ routes, omittedCount = 0 }: LineList): string {
  const shortNames = routes.map(({ shortName }) => shortName);
  return (omittedCount > 0 ? [...shortNames, `+${omittedCount}`] : shortNames).join(', ');
}

export function LineBadgeList({
  routes,
  omittedCount = 0,
  isCompact,
}: LineList & { isCompact?: boolean }): ReactElement | null {
  if (routes.length === 0) return null;
  return (
    <Row gap={SPACING.xs} isWrapping>
      {routes.map((route) => (
        <LineBadge key={route.id} route={route} style={isCompact && styles.compactBadge} />
      ))}
      {omittedCount > 0 && (
        <Text variant="detail" weight="semibold" color="secondary">{`+${omittedCount}`}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ compactBadge: { minWidth: 28, minHeight: 0 } });
