import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useIsLargeText } from '../../../ui';
import type { JourneyForm } from '../../planner';
import { getLegReplanForm } from '../display/replanForms';
import { isInProgress, type RidePhase } from '../display/rideDisplay';
import { useRideDisplay } from '../display/useRideDisplay';
import { getAlightingLegIndex, getLeg, type RideSnapshot } from '../model/ride';
import { hasLongLastSegment } from '../model/rideNotifications';
import { ChangeStopPicker } from './ChangeStopPicker';
import { ConnectionBanner } from './ConnectionBanner';
import { NextStopLine } from './NextStopLine';
import { NextVehicle } from './NextVehicle';
import { ReminderSwitch } from './ReminderSwitch';
import { RideCallout } from './RideCallout';
import { RideFootnotes } from './RideFootnotes';
import { RideHeader } from './RideHeader';
import { RideNotices } from './RideNotices';
import { RideProgress } from './RideProgress';
import { TargetStop } from './TargetStop';
import { TransferBanners } from './TransferBanners';
import { TransferStatus } from './TransferStatus';
import { useNotificationProblem } from './useNotificationProblem';

const URGENT_PHASES: RidePhase[] = ['alighting', 'alightingSkipped', 'boardingSkipped'];

export interface RideActions {
  /** Closes the sheet. The ride continues. */
  onClose: () => void;
  onPlan: (form: JourneyForm) => void;
}

export function RideCard({
  snapshot,
  onClose,
  onPlan,
}: RideActions & { snapshot: RideSnapshot }): ReactElement {
  const display = useRideDisplay(snapshot);
  const { ride, nowSec, phase, transfer } = display;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const notificationProblem = useNotificationProblem();
  const canNotify = notificationProblem === null || notificationProblem.type === 'inexact';
  const openPicker = (): void => setIsPickerOpen(true);
  // Large text would push the callout out of the resting sheet.
  const isCalloutFirst = useIsLargeText() && URGENT_PHASES.includes(phase);
  const callout = (
    <RideCallout
      display={display}
      canNotify={canNotify}
      onChangeStop={openPicker}
      onPlanAgain={() => onPlan(getLegReplanForm(ride, nowSec))}
    />
  );

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <RideHeader display={display} onMinimize={onClose} />
        <TargetStop display={display} onChangeStop={openPicker} />
      </View>
      {isCalloutFirst && callout}
      {isInProgress(display) && (
        <>
          <ConnectionBanner display={display} />
          <TransferBanners display={display} onPlan={onPlan} />
        </>
      )}
      {transfer && phase === 'changing' && <TransferStatus ride={ride} transfer={transfer} />}
      {phase !== 'cancelled' && phase !== 'boardingSkipped' && (
        <View style={styles.progress}>
          <RideProgress display={display} />
          {isInProgress(display) && <NextStopLine display={display} />}
        </View>
      )}
      {!isCalloutFirst && callout}
      {isInProgress(display) && (
        <>
          <RideNotices display={display} notificationProblem={notificationProblem} />
          {transfer && phase !== 'changing' && (
            <View style={styles.nextTransfer}>
              <NextVehicle ride={ride} transfer={transfer} />
              <TransferStatus ride={ride} transfer={transfer} />
            </View>
          )}
          {canNotify && hasLongLastSegment(getLeg(ride, getAlightingLegIndex(ride))) && <ReminderSwitch />}
          <RideFootnotes display={display} canNotify={canNotify} />
        </>
      )}
      {isPickerOpen && <ChangeStopPicker ride={ride} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  summary: { gap: SPACING.sm },
  progress: { gap: 6 },
  nextTransfer: { gap: SPACING.sm },
});
