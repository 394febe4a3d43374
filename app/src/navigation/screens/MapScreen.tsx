import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../ui';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('general.tabs.map')} />
    </Screen>
  );
}
