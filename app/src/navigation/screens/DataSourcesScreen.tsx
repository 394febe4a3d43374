import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DataSourcesView } from '../../features/settings';

export function DataSourcesScreen(): ReactElement {
  const navigation = useNavigation();
  return <DataSourcesView onBack={() => navigation.goBack()} />;
}
