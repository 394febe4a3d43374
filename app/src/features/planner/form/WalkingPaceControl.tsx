import { DEFAULT_WALK_SPEED_MPS } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStorage } from '../../../storage/storageContext';
import { useSettings } from '../../../storage/storageHooks';
import { SegmentedControl, SPACING, Text } from '../../../ui';

export const WALKING_PACES = [
  { name: 'slow', walkSpeedMps: 0.8 },
  { name: 'normal', walkSpeedMps: DEFAULT_WALK_SPEED_MPS },
  { name: 'fast', walkSpeedMps: 1.6 },
] as const;

export function WalkingPaceControl(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStorage();
  return (
    <View style={{ gap: SPACING.xs }}>
      <SegmentedControl<number>
        label={t('planner.options.walkingPace')}
        options={WALKING_PACES.map(({ name, walkSpeedMps }) => ({
          value: walkSpeedMps,
          label: t(`planner.options.paces.${name}`),
        }))}
        value={useSettings().walkSpeedMps}
        onChange={(walkSpeedMps) => settings.updateValues({ walkSpeedMps })}
      />
      <Text variant="detail" color="secondary">
        {t('planner.options.walkingPaceNote')}
      </Text>
    </View>
  );
}
