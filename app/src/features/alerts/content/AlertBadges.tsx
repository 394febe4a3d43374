import type { Alert } from '@transit/core';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../storage/storageHooks';
import { Badge, Row, SPACING, Text } from '../../../ui';
import { getAlertText } from '../display/alertText';
import { EFFECT_STYLES } from '../display/effectStyles';

/** Belongs under the title, because effects are imprecise: NMBS marks general information as NO_SERVICE. */
export function AlertBadges({ alert, children }: { alert: Alert; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { effect, operatorNames, languageLabel } = getAlertText(alert, useLanguage(), t);
  return (
    <Row isWrapping style={styles.badges}>
      <Badge label={effect} {...EFFECT_STYLES[alert.effect]} />
      {languageLabel !== undefined && <Badge icon={Languages} label={languageLabel} color="secondary" />}
      <Text variant="detail" color="secondary" style={styles.operators}>
        {operatorNames}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { rowGap: SPACING.sm }, operators: { flexGrow: 1 } });
