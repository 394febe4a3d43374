import type { PlanResponse } from '@transit/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanState } from '../../../api/hooks/usePlan';
import { useNowSec } from '../../../api/useNowSec';
import { BelgianTimeNote, SPACING, TextButton } from '../../../ui';
import { AlertsBanner } from '../../alerts';
import { PlanCallout } from './PlanCallout';
import { PlanProblemView } from './PlanProblemView';
import { RESULT_CARD_GAP } from './ResultCard';

export interface ResultListHeaderProps {
  /** Scrolls with the results, which leaves them the whole screen. */
  form: ReactNode;
  plan: PlanResponse;
  planState: PlanState;
}

export function ResultListHeader({ form, plan, planState }: ResultListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const hasEarlierPage = plan.earlierCursor !== null;
  return (
    <View>
      {form}
      <View style={[styles.notices, !hasEarlierPage && styles.lastBlock]}>
        <AlertsBanner alerts={plan.alerts.filter(({ isOperatorWide }) => isOperatorWide)} />
        <PlanCallout plan={plan} />
        <BelgianTimeNote nowSec={nowSec} />
        {plan.emptyReason !== null && <PlanProblemView problem={plan.emptyReason} actions={{}} />}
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
  lastBlock: { paddingBottom: RESULT_CARD_GAP },
  earlier: { marginTop: -SPACING.xs },
});
