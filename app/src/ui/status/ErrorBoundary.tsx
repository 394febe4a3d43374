import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../layout/Screen';
import { StateView } from './StateView';

function RenderErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <StateView
          icon={TriangleAlert}
          tone="warning"
          title={t('general.renderError.title')}
          message={t('general.renderError.message')}
          action={{ label: t('general.tryAgain'), onPress: onRetry }}
        />
      </ScrollView>
    </Screen>
  );
}

/** Replaces children that throw while rendering with an error state that can mount them again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorView onRetry={() => this.setState({ hasError: false })} />;
  }
}
