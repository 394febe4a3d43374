import type { TransitMode } from '@transit/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineText, Text } from '../primitives/Text';
import { Badge } from '../status/Badge';

export interface PlatformAssignment {
  mode: TransitMode;
  platformCode: string | null;
  scheduledPlatformCode: string | null;
}

/** Dutch and French have one word for a railway platform (spoor, voie) and another elsewhere (perron, quai). */
function getPlatformWord(mode: TransitMode, t: TFunction): string {
  return mode === 'rail' ? t('general.platform.rail') : t('general.platform.road');
}

function findReplacedCode({ platformCode, scheduledPlatformCode }: PlatformAssignment): string | null {
  return scheduledPlatformCode === platformCode ? null : scheduledPlatformCode;
}

/** Returns "Platform 5" or "Platform 5 instead of 3", or undefined for a stop without a platform code. */
export function formatPlatform(assignment: PlatformAssignment, t: TFunction): string | undefined {
  if (assignment.platformCode === null) return undefined;
  const platform = `${getPlatformWord(assignment.mode, t)} ${assignment.platformCode}`;
  const replacedCode = findReplacedCode(assignment);
  return replacedCode === null ? platform : t('general.platform.changed', { platform, replacedCode });
}

/** Returns the text of a `PlatformLabel`: "Platform 5" or "Platform 3 → 5". */
export function formatPlatformLabel(assignment: PlatformAssignment, t: TFunction): string | undefined {
  const { mode, platformCode } = assignment;
  if (platformCode === null) return undefined;
  const codes = [findReplacedCode(assignment), platformCode].filter(Boolean);
  return `${getPlatformWord(mode, t)} ${codes.join('\u00A0→\u00A0')}`;
}

/** A changed platform is always a warning badge with the scheduled code struck out. */
export function PlatformLabel({
  isBadge,
  ...assignment
}: PlatformAssignment & { isBadge?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const text = formatPlatform(assignment, t);
  if (text === undefined) return null;

  const replacedCode = findReplacedCode(assignment);
  if (replacedCode !== null) {
    const label = (
      <InlineText>
        {getPlatformWord(assignment.mode, t)}{' '}
        <InlineText weight="regular" isStruck>
          {replacedCode}
        </InlineText>
        {/* The arrow is needed because the line through a 4 falls on its crossbar. */}
        {` → ${assignment.platformCode}`}
      </InlineText>
    );
    return <Badge tone="warning" label={label} />;
  }
  if (isBadge) return <Badge label={text} />;
  return (
    <Text variant="detail" color="secondary">
      {text}
    </Text>
  );
}
