import type { PlanResponse } from '@transit/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanState } from '../../../api/hooks/usePlan';
import { useNowSec } from '../../../api/useNowSec';
import { BelgianTimeNote, SPACING, TextButton } from '../../../ui';
import type { JourneyTime } from '../form/journeyForm';
import { LastConnectionCallout } from './LastConnectionCallout';
import { NightGapCallout } from './NightGapCallout';
import { OperatorWideAlerts } from './OperatorWideAlerts';
import { WalkingCallout } from './WalkingCallout';

export interface ResultListProps {
  /** The form scrolls with the results, which leaves them the whole screen. */
  fields: ReactNode;
  time: JourneyTime | undefined;
  plan: PlanResponse;
  planState: PlanState;
  onOpen: (itineraryId: string) => void;
}

export function ResultListHeader({ fields, time, plan, planState, onOpen }: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const hasEarlierPage = plan.earlierCursor !== null;
  const lastConnection = plan.itineraries.find(({ isLastConnection }) => isLastConnection);
  return (
    <View>
      {fields}
      <View style={[styles.notices, !hasEarlierPage && styles.lastBlock]}>
        <OperatorWideAlerts alerts={plan.alerts} />
        <NightGapCallout plan={plan} time={time} />
        {lastConnection ? (
          <LastConnectionCallout
            plan={plan}
            lastConnection={lastConnection}
            onOpen={onOpen}
            onPlanAgain={planState.refreshData}
          />
        ) : (
          <WalkingCallout plan={plan} />
        )}
        <BelgianTimeNote nowSec={nowSec} />
      </View>
      {hasEarlierPage && (
        <TextButton
          icon={ChevronUp}
          label={t('planner.results.earlier')}
          isBusy={planState.isLoadingEarlier}
          onPress={planState.loadEarlier}
          style={styles.earlier}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingTop: SPACING.xs },
  lastBlock: { paddingBottom: SPACING.cardGap },
  earlier: { marginTop: -SPACING.xs },
});
