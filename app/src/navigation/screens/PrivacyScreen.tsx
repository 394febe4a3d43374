import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../ui';
import { useNavigation } from '@react-navigation/native';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
