import type { Itinerary, PlanResponse } from '@transit/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, createThemedStyles, Divider, SPACING, Text, TextButton } from '../../../ui';
import { findCancelledLeg, isTransferLeg } from '../itinerary/itineraryData';
import { useLiveItinerary } from '../itinerary/useLiveItinerary';
import { ItinerarySummary } from '../summary/ItinerarySummary';

interface ResultCardProps {
  plan: PlanResponse;
  itinerary: Itinerary;
  isVisible: boolean;
  onOpen: (itineraryId: string) => void;
  onPlanAgain: () => void;
}

export const RESULT_CARD_HEIGHT = 120;
export const RESULT_CARD_GAP = 10;

export function ResultCard({
  plan,
  itinerary,
  isVisible,
  onOpen,
  onPlanAgain,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const data = useLiveItinerary(plan, itinerary, isVisible);
  const lacksFallback = itinerary.legs.some((leg) => isTransferLeg(leg) && leg.fallbackDeparture === null);

  return (
    <Card>
      {itinerary.isLastConnection && (
        <View style={styles.lastConnection}>
          <Text variant="detail" weight="semibold" color="onHighlight">
            {t('planner.results.lastTonight')}
          </Text>
        </View>
      )}
      <ItinerarySummary data={data} onPress={() => onOpen(itinerary.id)} />
      {lacksFallback && (
        <Text variant="detail" weight="medium" color="warning" style={styles.fallbackNote}>
          {t('planner.transfer.noFallbackShort')}
        </Text>
      )}
      {findCancelledLeg(data.itinerary) && (
        <>
          <Divider />
          <TextButton
            icon={RefreshCw}
            label={t('planner.summary.planAgain')}
            onPress={onPlanAgain}
            style={styles.planAgain}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lastConnection: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    backgroundColor: colors.highlight,
  },
  fallbackNote: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  planAgain: { alignItems: 'center' },
}));
