import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  AppNavigationContainer,
  type AppNavigationContainerProps,
} from './navigation/AppNavigationContainer';
import type { AppRuntime } from './runtime';
import { RuntimeProvider } from './RuntimeProvider';
import { useStorage } from './storage/storageContext';
import { useSettings, useStorageError } from './storage/storageHooks';
import { ErrorBoundary, OverlayProvider, ThemeContext, THEMES, useShowToast } from './ui';

function SelectedThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useSettings();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance === 'system' ? systemThemeName : appearance;
  return (
    <ThemeContext value={THEMES[themeName]}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

function StorageErrorToast(): null {
  const { t } = useTranslation();
  const { dismissError } = useStorage();
  const storageError = useStorageError();
  const showToast = useShowToast();

  useEffect(() => {
    if (storageError === null) return;
    showToast({ message: t(`general.storageErrors.${storageError}`), isError: true });
    dismissError();
  }, [dismissError, showToast, storageError, t]);

  return null;
}

/** The entry point provides the safe area insets, along with the other properties of the device. */
export function App({
  runtime,
  ...navigationProps
}: { runtime: AppRuntime } & AppNavigationContainerProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <RuntimeProvider runtime={runtime}>
        <SelectedThemeProvider>
          <ErrorBoundary>
            <OverlayProvider>
              <AppNavigationContainer {...navigationProps} />
              <StorageErrorToast />
            </OverlayProvider>
          </ErrorBoundary>
        </SelectedThemeProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}
