import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../storage/storageHooks';
import {
  BOTTOM_BANNER_PROPS,
  Divider,
  ListRow,
  LiveDataBanner,
  SectionHeader,
  Sheet,
  SheetHeader,
  SheetList,
  SPACING,
  useListRowTextInset,
} from '../../ui';
import type { SheetLayout } from '../map';
import { AlertMessage } from './content/AlertMessage';
import { listStopGroups, type AlertData } from './display/alertData';
import type { AffectedStops } from './useAffectedStops';

const SNAP_POINTS = ['22%', '52%', '100%'];
const STOP_ROW_HEIGHT = 57;

interface AlertSheetProps {
  data: AlertData;
  affectedStops: AffectedStops;
  layout: SheetLayout;
  onStopPress: (stopId: string) => void;
  onBack: () => void;
  onClose: () => void;
}

function StopDivider(): ReactElement {
  return <Divider inset={useListRowTextInset()} />;
}

/** The detail of the alert whose stops the map highlights. */
export function AlertSheet({
  data,
  affectedStops: { stops, routeStopsQuery },
  layout,
  onStopPress,
  onBack,
  onClose,
}: AlertSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const stopGroups = useMemo(() => listStopGroups(stops, language), [stops, language]);
  const count = stopGroups.length;
  const stopsTitle = t(routeStopsQuery ? 'alerts.detail.routeStops' : 'alerts.detail.stops', { count });
  const banner = routeStopsQuery && count === 0 && (
    <LiveDataBanner
      status={routeStopsQuery.status}
      onRetry={routeStopsQuery.refreshData}
      style={BOTTOM_BANNER_PROPS.style}
    />
  );

  return (
    <Sheet
      key={data.alert.id}
      {...layout.sheetProps}
      snapPoints={SNAP_POINTS}
      index={1}
      onBack={onBack}
      banner={banner}
    >
      <SheetHeader title={t('alerts.detail.title')} onBack={onBack} onClose={onClose} />
      <SheetList
        data={stopGroups}
        keyExtractor={({ id }) => id}
        estimatedItemSize={STOP_ROW_HEIGHT}
        renderItem={({ item: { id, name } }) => (
          <ListRow icon={MapPin} iconTone="danger" title={name} onPress={() => onStopPress(id)} />
        )}
        ItemSeparatorComponent={StopDivider}
        ListHeaderComponent={
          <>
            <AlertMessage alert={data.alert} routes={data.routes} />
            {count > 0 && <SectionHeader title={stopsTitle} style={styles.stopsHeader} />}
          </>
        }
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.gutter },
  stopsHeader: { paddingHorizontal: SPACING.gutter, paddingBottom: 0 },
});
