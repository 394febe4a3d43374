import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/servicesContext';
import { BelgianTimeNote, IconNote, SPACING } from '../../../ui';
import type { RideDisplay } from '../display/rideDisplay';

const PROGRESS_SOURCE_ICONS = { reported: CircleDot, live: CircleDashed, scheduled: CalendarClock };

/** What the progress and the notification are based on. */
export function RideFootnotes({
  display,
  canNotify,
}: {
  display: RideDisplay;
  canNotify: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { canRunInBackground } = useServices().notifications;
  const { progressSource, isNotified, nowSec, phase } = display;
  const willNotify = canNotify && !isNotified && phase !== 'alightingSkipped';
  return (
    <View style={styles.footnotes}>
      <IconNote
        icon={PROGRESS_SOURCE_ICONS[progressSource]}
        text={t(`ride.progressSources.${progressSource}`)}
      />
      {willNotify && !canRunInBackground && <IconNote icon={Lock} text={t('ride.lockedPhone')} />}
      <BelgianTimeNote nowSec={nowSec} />
    </View>
  );
}

const styles = StyleSheet.create({ footnotes: { gap: SPACING.xs } });
