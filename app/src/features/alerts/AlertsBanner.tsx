import type { Alert } from '@transit/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLanguage } from '../../storage/storageHooks';
import { Banner, DividedRows, ModalSheet, SPACING } from '../../ui';
import { AlertMessage } from './content/AlertMessage';
import { formatAlertSummary } from './display/alertText';

/** Shows the header of the first alert, and the full text of all of them when pressed. */
export function AlertsBanner({
  alerts,
  style,
}: {
  alerts: readonly Alert[];
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [firstAlert, ...otherAlerts] = alerts;
  if (!firstAlert) return null;

  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={formatAlertSummary(firstAlert, language, t)}
        note={otherAlerts.length > 0 ? `+${otherAlerts.length}` : undefined}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ModalSheet title={t('alerts.title')} onClose={() => setIsOpen(false)}>
          <View style={styles.alerts}>
            <DividedRows inset={SPACING.gutter}>
              {alerts.map((alert) => (
                <AlertMessage key={alert.id} alert={alert} />
              ))}
            </DividedRows>
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ alerts: { gap: SPACING.gutter } });
