import type { Itinerary, PlanResponse } from '@transit/core';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, createThemedStyles, SPACING, Text } from '../../../ui';
import { isTransferLeg } from '../itinerary/itineraryData';
import { useLiveItinerary } from '../itinerary/useLiveItinerary';
import { ItinerarySummary } from '../summary/ItinerarySummary';
import { useSummaryContent, type SummaryContent } from '../summary/useSummaryContent';

/** Both functions must keep their identity during a refresh, or the card renders again. */
interface CardActions {
  onOpen: (itineraryId: string) => void;
  onPlanAgain: () => void;
}

interface ResultCardViewProps extends CardActions, Pick<Itinerary, 'id' | 'isLastConnection'> {
  content: SummaryContent;
  lacksFallback: boolean;
}

interface ResultCardProps extends CardActions {
  plan: PlanResponse;
  itinerary: Itinerary;
  isVisible: boolean;
}

export const RESULT_CARD_HEIGHT = 130;

const ResultCardView = memo(function ResultCardView(props: ResultCardViewProps): ReactElement {
  const { id, isLastConnection, content, lacksFallback, onOpen, onPlanAgain } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      {isLastConnection && (
        <View style={styles.lastConnection}>
          <Text variant="detail" weight="semibold" color="onHighlight">
            {t('planner.results.lastTonight')}
          </Text>
        </View>
      )}
      <ItinerarySummary content={content} onPress={() => onOpen(id)} onPlanAgain={onPlanAgain} />
      {lacksFallback && (
        <Text variant="detail" weight="medium" color="warning" style={styles.fallbackNote}>
          {t('planner.transfer.noFallbackShort')}
        </Text>
      )}
    </Card>
  );
}, isDeepEqual);

/** The rows around the summary follow the planned itinerary, so that a refresh adds or removes none. */
export function ResultCard({ plan, itinerary, isVisible, ...actions }: ResultCardProps): ReactElement {
  const content = useSummaryContent(useLiveItinerary(plan, itinerary, isVisible));
  return (
    <ResultCardView
      {...actions}
      id={itinerary.id}
      isLastConnection={itinerary.isLastConnection}
      lacksFallback={itinerary.legs.some((leg) => isTransferLeg(leg) && leg.fallbackDeparture === null)}
      content={content}
    />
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
}));
