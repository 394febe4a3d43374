import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../storage/storageHooks';
import { DividedRows, ListRow, SectionHeader, SPACING } from '../../../ui';
import { listStopGroups, type AlertData } from '../display/alertData';

export function AlertStops({
  stops,
  onStopPress,
}: Pick<AlertData, 'stops'> & { onStopPress: (stopId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const stopGroups = listStopGroups(stops, useLanguage());
  return (
    <>
      <SectionHeader title={t('alerts.detail.stops', { count: stopGroups.length })} style={styles.header} />
      <DividedRows>
        {stopGroups.map(({ id, name }) => (
          <ListRow key={id} icon={MapPin} iconTone="danger" title={name} onPress={() => onStopPress(id)} />
        ))}
      </DividedRows>
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.gutter, paddingBottom: 0 } });
