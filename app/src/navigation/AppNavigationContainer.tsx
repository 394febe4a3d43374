import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTheme } from '../ui';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes/paramLists';

export interface AppNavigationContainerProps {
  initialState?: InitialState;
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
}

export function AppNavigationContainer({
  initialState,
  navigationRef,
}: AppNavigationContainerProps): ReactElement {
  const { name, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: name === 'dark', colors: { ...DefaultTheme.colors, ...colors } }),
    [name, colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
