import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import { Chip, Row, useIsNarrowScreen } from '../../../ui';
import type { JourneyTime } from './journeyForm';

interface TimeChipsProps {
  time: JourneyTime | undefined;
  onChange: (time: JourneyTime | undefined) => void;
  onOpenPicker: () => void;
}

export function TimeChips({ time, onChange, onOpenPicker }: TimeChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  const hasIcons = !useIsNarrowScreen();
  const isLastConnections = time?.type === 'lastConnections';
  const timeLabel =
    time === undefined || isLastConnections
      ? t('planner.form.leaveNow')
      : t(`planner.form.${time.type}`, { time: formatDayAndTime(time.timeSec, nowSec) });

  return (
    <Row isWrapping style={styles.chips}>
      <Chip
        role="button"
        icon={hasIcons ? Clock : undefined}
        label={timeLabel}
        isSelected={!isLastConnections}
        onPress={onOpenPicker}
      />
      <Chip
        role="checkbox"
        icon={hasIcons ? Moon : undefined}
        label={t('planner.form.lastConnections')}
        isSelected={isLastConnections}
        onPress={() => onChange(isLastConnections ? undefined : { type: 'lastConnections' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
