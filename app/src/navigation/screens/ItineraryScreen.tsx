import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../ui';
import { useNavigation } from '@react-navigation/native';

export function ItineraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('general.tabs.plan')} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
