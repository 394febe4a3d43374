import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../storage/storageHooks';
import { Divider, LIST_ROW_TEXT_INSET, ListRow, SectionHeader, SPACING } from '../../../ui';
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
      {stopGroups.map(({ id, name }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider inset={LIST_ROW_TEXT_INSET} />}
          <ListRow icon={MapPin} iconTone="danger" title={name} onPress={() => onStopPress(id)} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.gutter, paddingBottom: 0 } });
