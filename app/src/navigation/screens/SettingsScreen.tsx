import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SettingsView } from '../../features/settings';
import type { RootStackParamList } from '../routes/paramLists';

export function SettingsScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Settings'>): ReactElement {
  // The navigation state holds the planner's form and the map's selection.
  function resetTabs(): void {
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, route] });
  }

  return (
    <SettingsView
      onBack={() => navigation.goBack()}
      onOpenDataSources={() => navigation.navigate('DataSources')}
      onOpenPrivacy={() => navigation.navigate('Privacy')}
      onDataDeleted={resetTabs}
    />
  );
}
