import { getOperatorName, getStopName, type Stop } from '@transit/core';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlaceEndpoint } from '../../../storage/records';
import { useLanguage } from '../../../storage/storageHooks';
import {
  ActionMenu,
  Badge,
  Row,
  SPACING,
  TextButton,
  useIsLargeText,
  useIsNarrowScreen,
  WheelchairBadge,
} from '../../../ui';

export type PlanHandler = (journey: { origin: PlaceEndpoint } | { destination: PlaceEndpoint }) => void;

interface StopDetailsProps {
  stop: Stop;
  onPlan: PlanHandler;
  /** Further buttons. */
  children?: ReactNode;
}

/** The operators and wheelchair access of a stop, and the way to the planner. */
export function StopDetails({ stop, onPlan, children }: StopDetailsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const endpoint: PlaceEndpoint = { type: 'stop', stop };
  const badges = (
    <>
      {stop.operatorIds.map((operatorId) => (
        <Badge key={operatorId} label={getOperatorName(operatorId)} color="secondary" />
      ))}
      <WheelchairBadge isAccessible={stop.wheelchairBoarding} />
    </>
  );

  return (
    <Row isWrapping={isLargeText} style={[styles.details, !isLargeText && styles.underTitle]}>
      {isLargeText ? (
        badges
      ) : (
        <Row gap={6} isWrapping style={styles.badges}>
          {badges}
        </Row>
      )}
      <Row style={styles.buttons}>
        <TextButton
          icon={isNarrow || isLargeText ? undefined : RouteIcon}
          label={t('departures.plan.open')}
          onPress={() => setIsMenuOpen(true)}
        />
        {children}
      </Row>
      {isMenuOpen && (
        <ActionMenu
          title={getStopName(stop, language)}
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
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  underTitle: { marginTop: -SPACING.sm },
  buttons: { marginLeft: 'auto' },
  badges: { paddingVertical: SPACING.sm },
});
