import { getOperatorName, type Stop } from '@transit/core';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DepartureFilter, PlaceEndpoint } from '../../../storage/records';
import { useLanguage } from '../../../storage/storageHooks';
import { ActionMenu, Badge, Row, SheetHeader, SPACING, Text, TextButton, WheelchairBadge } from '../../../ui';
import { FavouriteButton } from './FavouriteButton';
import { getStopTitle } from './stopTitle';

export type PlanHandler = (journey: { origin: PlaceEndpoint } | { destination: PlaceEndpoint }) => void;

interface StopHeaderProps {
  stop: Stop;
  filter: DepartureFilter | null;
  onPlan: PlanHandler;
  onClose: () => void;
}

export function StopHeader({ stop, filter, onPlan, onClose }: StopHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle } = getStopTitle(stop, useLanguage());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const endpoint: PlaceEndpoint = { type: 'stop', stop };

  return (
    <>
      <SheetHeader title={title} actions={<FavouriteButton stop={stop} filter={filter} />} onClose={onClose}>
        {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
      </SheetHeader>
      <Row isSpread style={styles.details}>
        <Row gap={6} isWrapping style={styles.badges}>
          {stop.operatorIds.map((operatorId) => (
            <Badge key={operatorId} label={getOperatorName(operatorId)} color="secondary" />
          ))}
          <WheelchairBadge isAccessible={stop.wheelchairBoarding} />
        </Row>
        <TextButton icon={RouteIcon} label={t('departures.plan.open')} onPress={() => setIsMenuOpen(true)} />
      </Row>
      {isMenuOpen && (
        <ActionMenu
          title={title}
          actions={[
            {
              icon: CircleDot,
              label: t('departures.plan.from'),
              onPress: () => onPlan({ origin: endpoint }),
            },
            {
              icon: MapPin,
              label: t('departures.plan.to'),
              onPress: () => onPlan({ destination: endpoint }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -SPACING.gutter, paddingHorizontal: SPACING.gutter },
  badges: { paddingVertical: SPACING.md },
});
