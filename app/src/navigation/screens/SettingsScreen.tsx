import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../ui';
import { useNavigation } from '@react-navigation/native';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
