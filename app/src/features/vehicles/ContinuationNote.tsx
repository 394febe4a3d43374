import { getHeadsign, type TripResponse } from '@transit/core';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../storage/storageHooks';
import { IconNote, SPACING } from '../../ui';

/** Says that the last stop is not the end for a vehicle that continues with its riders aboard. */
export function ContinuationNote({
  continuations,
}: Pick<TripResponse, 'continuations'>): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastTrip = continuations.at(-1)?.trip;
  if (!lastTrip) return null;
  const text = t('vehicles.continuesTo', { headsign: getHeadsign(lastTrip, language) });
  return <IconNote icon={CornerDownRight} text={text} style={styles.note} />;
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm } });
