import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../storage/storageHooks';
import {
  Divider,
  LineBadge,
  LIST_ROW_TEXT_INSET,
  listDistinctLines,
  ListRow,
  Row,
  SectionHeader,
  SPACING,
} from '../../../ui';
import { listStopGroups, type AlertData } from '../display/alertData';

export function AffectedLines({ routes }: Pick<AlertData, 'routes'>): ReactElement | null {
  const { t } = useTranslation();
  const lines = listDistinctLines(routes);
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('alerts.detail.lines', { count: lines.length })} style={styles.header} />
      <Row gap={6} isWrapping style={styles.lines}>
        {lines.map((route) => (
          <LineBadge key={route.id} route={route} />
        ))}
      </Row>
    </>
  );
}

export function AffectedStops({
  stops,
  onStopPress,
}: Pick<AlertData, 'stops'> & { onStopPress: (stopId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const stopGroups = listStopGroups(stops, useLanguage());
  return (
    <>
      <SectionHeader
        title={t('alerts.detail.stops', { count: stopGroups.length })}
        style={[styles.header, styles.stopsHeader]}
      />
      {stopGroups.map(({ id, name }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider inset={LIST_ROW_TEXT_INSET} />}
          <ListRow icon={MapPin} iconTone="danger" title={name} onPress={() => onStopPress(id)} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter },
  stopsHeader: { paddingBottom: 0 },
  lines: { rowGap: 6, paddingHorizontal: SPACING.gutter },
});
