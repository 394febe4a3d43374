import { addDays, getBelgianDate, parseBelgianTime } from '@transit/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNowSec } from '../../../api/useNowSec';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  BelgianTimeNote,
  Button,
  ModalSheet,
  Row,
  SegmentedControl,
  SPACING,
  Text,
  WheelPicker,
  WheelPickerGroup,
} from '../../../ui';
import type { JourneyTime } from './journeyForm';
import { getInitialPickedTime, getPickedTimeSec, MINUTE_STEP, type PickedTime } from './pickedTime';

interface TimePickerSheetProps {
  time: JourneyTime | undefined;
  onConfirm: (time: JourneyTime | undefined) => void;
  onClose: () => void;
}

function buildTwoDigitOptions(count: number, step: number): { value: string; label: string }[] {
  return Array.from({ length: count }, (_, index) => {
    const value = String(index * step).padStart(2, '0');
    return { value, label: value };
  });
}

const DAY_COUNT = 60;
const TIME_TYPES = ['departAt', 'arriveBy'] as const;
const HOUR_OPTIONS = buildTwoDigitOptions(24, 1);
const MINUTE_OPTIONS = buildTwoDigitOptions(60 / MINUTE_STEP, MINUTE_STEP);

export function TimePickerSheet({ time, onConfirm, onClose }: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const nowSec = useNowSec();
  const previousTime = time?.type === 'lastConnections' ? undefined : time;
  const [type, setType] = useState(previousTime?.type ?? 'departAt');
  const [pickedTime, setPickedTime] = useState(() => getInitialPickedTime(previousTime?.timeSec, nowSec));
  const timeSec = getPickedTimeSec(pickedTime, nowSec);

  const dayOptions = useMemo(
    () =>
      Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
        const date = addDays(getBelgianDate(nowSec), dayIndex);
        return { value: date, label: capitalizeText(formatDay(parseBelgianTime(date, '12:00'), nowSec)) };
      }),
    [formatDay, nowSec],
  );

  function updatePickedTime(changes: Partial<PickedTime>): void {
    setPickedTime((current) => ({ ...current, ...changes }));
  }

  return (
    <ModalSheet title={t('planner.timePicker.title')} onClose={onClose}>
      <View style={styles.content}>
        <SegmentedControl
          label={t('planner.timePicker.title')}
          options={TIME_TYPES.map((value) => ({ value, label: t(`planner.timePicker.${value}`) }))}
          value={type}
          onChange={setType}
        />
        <WheelPickerGroup>
          <WheelPicker
            label={t('planner.timePicker.day')}
            options={dayOptions}
            value={getBelgianDate(timeSec)}
            onChange={(date) => updatePickedTime({ date })}
            style={styles.dayWheel}
          />
          <WheelPicker
            label={t('planner.timePicker.hour')}
            options={HOUR_OPTIONS}
            value={pickedTime.hour}
            onChange={(hour) => updatePickedTime({ hour })}
            style={styles.digitWheel}
          />
          <Text aria-hidden allowFontScaling={false} variant="destination" weight="bold" style={styles.colon}>
            :
          </Text>
          <WheelPicker
            label={t('planner.timePicker.minute')}
            options={MINUTE_OPTIONS}
            value={pickedTime.minute}
            onChange={(minute) => updatePickedTime({ minute })}
            style={styles.digitWheel}
          />
        </WheelPickerGroup>
        <BelgianTimeNote nowSec={nowSec} />
        <Row isWrapping>
          <Button
            variant="neutral"
            label={t('planner.form.leaveNow')}
            onPress={() => onConfirm(undefined)}
            style={styles.button}
          />
          <Button
            label={t('planner.timePicker.confirm')}
            onPress={() => onConfirm({ type, timeSec })}
            style={styles.button}
          />
        </Row>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  dayWheel: { flex: 3 },
  digitWheel: { flex: 1 },
  colon: { alignSelf: 'center' },
  button: { flexGrow: 1, flexShrink: 1 },
});
