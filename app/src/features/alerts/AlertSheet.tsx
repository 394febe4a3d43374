import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet, SheetHeader, SheetScrollView, SPACING } from '../../ui';
import type { SheetLayout } from '../map';
import { AlertMessage } from './content/AlertMessage';
import { AlertStops } from './content/AlertStops';
import type { AlertData } from './display/alertData';

const SNAP_POINTS = ['22%', '52%', '100%'];

interface AlertSheetProps {
  data: AlertData;
  layout: SheetLayout;
  onStopPress: (stopId: string) => void;
  onBack: () => void;
  onClose: () => void;
}

/** The detail of the alert whose stops the map highlights. */
export function AlertSheet({ data, layout, onStopPress, onBack, onClose }: AlertSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet key={data.alert.id} {...layout.sheetProps} snapPoints={SNAP_POINTS} index={1} onBack={onBack}>
      <SheetHeader title={t('alerts.detail.title')} onBack={onBack} onClose={onClose} />
      <SheetScrollView contentContainerStyle={styles.content}>
        <AlertMessage alert={data.alert} routes={data.routes} />
        <AlertStops stops={data.stops} onStopPress={onStopPress} />
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.gutter } });
