import { formatClockTime, getUtcOffsetSec } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useServices } from '../../services/servicesContext';
import { Text } from '../primitives/Text';

/** Shown only when the phone's clock is in another time zone. */
export function BelgianTimeNote({
  nowSec,
  style,
}: {
  nowSec: number;
  style?: StyleProp<TextStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { getDeviceUtcOffsetSec } = useServices();
  if (getDeviceUtcOffsetSec(nowSec) === getUtcOffsetSec(nowSec)) return null;
  return (
    <Text variant="detail" color="secondary" style={[styles.note, style]}>
      {t('general.time.belgianTime', { time: formatClockTime(nowSec) })}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
