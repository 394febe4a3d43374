import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Database from 'lucide-react-native/icons/database';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStorage } from '../../storage/storageContext';
import { useSettings } from '../../storage/storageHooks';
import { Card, ListRow, RowGroup, SPACING, SwitchRow } from '../../ui';
import { DeleteAllRow } from './DeleteAllRow';
import { AppearanceRow, LanguageRow, WalkingPaceRow } from './PreferenceRows';
import { SettingsPage } from './SettingsPage';
import { useLastRefreshText } from './useLastRefreshText';

interface SettingsViewProps {
  onBack: () => void;
  onOpenDataSources: () => void;
  onOpenPrivacy: () => void;
  onDataDeleted: () => void;
}

export function SettingsView({
  onBack,
  onOpenDataSources,
  onOpenPrivacy,
  onDataDeleted,
}: SettingsViewProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStorage();
  const { dimEstimated } = useSettings();
  const lastRefreshText = useLastRefreshText();

  return (
    <SettingsPage title={t('settings.title')} onBack={onBack}>
      <RowGroup title={t('settings.sections.display')}>
        <LanguageRow />
        <AppearanceRow />
        <SwitchRow
          icon={CircleDashed}
          title={t('settings.dimEstimated.title')}
          subtitle={t('settings.dimEstimated.subtitle')}
          isOn={dimEstimated}
          onChange={(isOn) => settings.updateValues({ dimEstimated: isOn })}
        />
      </RowGroup>
      <RowGroup title={t('settings.sections.journeys')}>
        <WalkingPaceRow />
      </RowGroup>
      <RowGroup title={t('settings.sections.data')}>
        <ListRow
          icon={Database}
          title={t('settings.dataSources.title')}
          subtitle={lastRefreshText}
          onPress={onOpenDataSources}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.summary')}
          onPress={onOpenPrivacy}
        />
      </RowGroup>
      <Card style={styles.deleteCard}>
        <DeleteAllRow onDeleted={onDataDeleted} />
      </Card>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ deleteCard: { marginTop: SPACING.lg } });
