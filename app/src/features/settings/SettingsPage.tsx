import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenHeader, SPACING } from '../../ui';

interface SettingsPageProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

export function SettingsPage({ title, onBack, children }: SettingsPageProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <ScrollView contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}>
        {children}
      </ScrollView>
    </Screen>
  );
}
