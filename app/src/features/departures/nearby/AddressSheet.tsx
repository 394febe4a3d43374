import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlaceEndpoint } from '../../../storage/records';
import { Button, Row, SPACING } from '../../../ui';
import type { SheetLayout } from '../../map';
import type { PlanHandler } from '../stop/StopDetails';
import { NearbySheet } from './NearbySheet';
import type { NearbyStopHandlers } from './NearbyStop';

interface AddressSheetProps extends NearbyStopHandlers {
  address: Extract<PlaceEndpoint, { type: 'address' }>;
  layout: SheetLayout;
  onPlan: PlanHandler;
  onSearch: () => void;
  onClose: () => void;
}

/** The stops around an address that the rider searched for. */
export function AddressSheet({ address, onPlan, ...sheetProps }: AddressSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NearbySheet {...sheetProps} title={address.name} center={address} walkOrigin={address}>
      <Row isWrapping style={styles.buttons}>
        <Button
          isCompact
          icon={MapPin}
          label={t('departures.plan.to')}
          onPress={() => onPlan({ destination: address })}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          icon={CircleDot}
          label={t('departures.plan.from')}
          onPress={() => onPlan({ origin: address })}
          style={styles.button}
        />
      </Row>
    </NearbySheet>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACING.gutter },
  button: { flexGrow: 1, maxWidth: '100%' },
});
