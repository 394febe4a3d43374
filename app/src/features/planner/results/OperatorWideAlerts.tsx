import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAlerts } from '../../../api/hooks/useAlerts';
import { useNowSec } from '../../../api/useNowSec';
import { SPACING } from '../../../ui';
import { AlertsBanner } from '../../alerts';
import type { JourneyForm } from '../form/journeyForm';

/** A strike can be the cause of an empty plan, but a plan holds only the alerts of its legs. */
export function OperatorWideAlerts({ time }: Pick<JourneyForm, 'time'>): ReactElement {
  const nowSec = useNowSec();
  const timeSec = time && 'timeSec' in time ? time.timeSec : nowSec;
  const alerts = (useAlerts({}).data?.alerts ?? []).filter(
    ({ isOperatorWide, activeFrom }) => isOperatorWide && (activeFrom === null || activeFrom <= timeSec),
  );
  return <AlertsBanner alerts={alerts} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.xs } });
