import { findTranslation, type Alert } from '@transit/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLanguage } from '../../storage/storageHooks';
import { Badge, Banner, ModalSheet, SPACING, Text } from '../../ui';

const NAMED_LANGUAGES = ['nl', 'fr', 'de', 'en'] as const;

function AlertText({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const header = findTranslation(alert.header, language);
  const description = findTranslation(alert.description, language);
  const textLanguage = NAMED_LANGUAGES.find((candidate) => candidate === header?.language) ?? 'other';
  return (
    <View style={styles.alert}>
      {textLanguage !== language && <Badge label={t(`alerts.languages.${textLanguage}`)} />}
      <Text variant="destination">{header?.text}</Text>
      {description && <Text color="secondary">{description.text}</Text>}
    </View>
  );
}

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
        message={findTranslation(firstAlert.header, language)?.text ?? t('alerts.title')}
        note={otherAlerts.length > 0 ? `+${otherAlerts.length}` : undefined}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ModalSheet title={t('alerts.title')} onClose={() => setIsOpen(false)}>
          {alerts.map((alert) => (
            <AlertText key={alert.id} alert={alert} />
          ))}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alert: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
