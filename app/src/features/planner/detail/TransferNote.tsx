import { formatClockTime, MINUTE_SEC, parseIsoTime, type TransferLeg } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRoute } from '../../../api/references';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  InlineIcon,
  MODE_ICONS,
  RADIUS,
  Row,
  SPACING,
  Text,
  useIsLargeText,
  useToneColors,
} from '../../../ui';
import type { ItineraryData } from '../itinerary/itineraryData';
import { getTransferArithmetic } from '../itinerary/transferArithmetic';
import { TRANSFER_STYLES } from '../itinerary/transferStyles';
import { useItineraryFormatters } from '../itinerary/useItineraryFormatters';

interface TransferNoteProps {
  data: ItineraryData;
  transfer: TransferLeg;
  /** Omits the status, which has no meaning in an itinerary with a cancelled leg. */
  isCancelled?: boolean;
}

const CANCELLED_STYLE = { tone: 'neutral', icon: MODE_ICONS.walk } as const;

/** The status of a transfer, the arithmetic behind it, and what happens if it is missed. */
export function TransferNote({ data, transfer, isCancelled }: TransferNoteProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatLineName } = useFormatters();
  const { formatSlack } = useItineraryFormatters();
  const { tone, icon } = isCancelled ? CANCELLED_STYLE : TRANSFER_STYLES[transfer.transferStatus];
  const { foreground, backgroundColor } = useToneColors(tone);
  const isLargeText = useIsLargeText();
  const arithmetic = getTransferArithmetic(data.itinerary, transfer);
  const { fallbackDeparture, walkMeters } = transfer;

  function formatArithmetic(): string {
    const available = formatDuration(Math.abs(arithmetic.availableSec));
    const walkMin = arithmetic.walkSec / MINUTE_SEC;
    if (arithmetic.availableSec < 0)
      return t('planner.transfer.leavesBeforeArrival', { duration: available });
    if (walkMin === 0) return t('planner.transfer.arithmeticAtStop', { available });
    if (walkMeters === 0) return t('planner.transfer.arithmeticInStation', { available, walkMin });
    return t('planner.transfer.arithmetic', { available, walkMin, distance: formatDistance(walkMeters) });
  }

  function formatFallback(): string {
    if (fallbackDeparture === null) return t('planner.transfer.noFallback');
    return t('planner.transfer.fallback', {
      line: formatLineName(getRoute(data, fallbackDeparture.routeId)),
      departure: formatClockTime(parseIsoTime(fallbackDeparture.depart)),
      arrival: formatClockTime(parseIsoTime(fallbackDeparture.arriveAt)),
    });
  }

  return (
    <View accessible style={[styles.note, { backgroundColor }]}>
      <Row gap={6}>
        {!isLargeText && <InlineIcon icon={icon} size={16} color={foreground} />}
        <Text
          variant={isLargeText ? 'detail' : 'body'}
          weight="semibold"
          color={foreground}
          style={styles.title}
        >
          {isCancelled ? t('planner.transfer.title') : formatSlack(arithmetic)}
        </Text>
      </Row>
      <Text variant="detail">{formatArithmetic()}</Text>
      <Text
        variant="detail"
        color={fallbackDeparture ? 'secondary' : 'text'}
        weight={fallbackDeparture ? 'regular' : 'semibold'}
      >
        {formatFallback()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.control },
  title: { flexShrink: 1 },
});
