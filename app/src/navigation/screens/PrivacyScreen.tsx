import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PrivacyView } from '../../features/settings';

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  return <PrivacyView onBack={() => navigation.goBack()} />;
}
