import { getBelgianDate } from '@transit/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNowSec } from '../../../api/useNowSec';
import { capitalizeText } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { SectionHeader, SPACING } from '../../../ui';
import type { DepartureItem } from '../row/departureItems';

interface DayHeaderProps {
  item: DepartureItem;
  previousItem: DepartureItem | undefined;
}

/** Renders above the first departure of each day after today. */
export function DayHeader({ item, previousItem }: DayHeaderProps): ReactElement | null {
  const { formatDay } = useFormatters();
  const nowSec = useNowSec();
  const { liveSec } = item.display.time;
  const previousSec = Math.max(previousItem?.display.time.liveSec ?? nowSec, nowSec);
  if (getBelgianDate(liveSec) <= getBelgianDate(previousSec)) return null;
  return <SectionHeader title={capitalizeText(formatDay(liveSec, nowSec))} style={styles.header} />;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.gutter, paddingBottom: 0 } });
