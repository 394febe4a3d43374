import type { Route } from '@transit/core';
import type { ReactElement } from 'react';
import { LineBadge, Row, SPACING, Text } from '../../../ui';

export function AlertLines({
  lines,
  maxCount = Infinity,
}: {
  lines: Route[];
  maxCount?: number;
}): ReactElement | null {
  if (lines.length === 0) return null;
  const hiddenCount = lines.length - maxCount;
  return (
    <Row gap={SPACING.xs} isWrapping>
      {lines.slice(0, maxCount).map((route) => (
        <LineBadge key={route.id} route={route} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="detail" weight="semibold" color="secondary">{`+${hiddenCount}`}</Text>
      )}
    </Row>
  );
}
