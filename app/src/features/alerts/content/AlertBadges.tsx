import type { Alert } from '@transit/core';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../storage/storageHooks';
import { Badge, Row, Text } from '../../../ui';
import { getAlertText } from '../display/alertText';
import { EFFECT_STYLES } from '../display/effectStyles';

/** Belongs under the title, because effects are imprecise: NMBS marks general information as NO_SERVICE. */
export function AlertBadges({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { effect, operatorNames, languageLabel } = getAlertText(alert, useLanguage(), t);
  return (
    <Row isWrapping>
      <Badge label={effect} {...EFFECT_STYLES[alert.effect]} />
      {languageLabel !== undefined && <Badge icon={Languages} label={languageLabel} color="secondary" />}
      <Text variant="detail" color="secondary">
        {operatorNames}
      </Text>
    </Row>
  );
}
