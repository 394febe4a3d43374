import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout, MODE_ICONS, RowGroup, SPACING } from '../../ui';
import { ParagraphRow } from './ParagraphRow';
import { SettingsPage } from './SettingsPage';

const SECTIONS = [
  { name: 'local', topics: ['position', 'savedData'] },
  { name: 'sent', topics: ['mapArea', 'searchText', 'stops', 'trip', 'journey'] },
  { name: 'kept', topics: ['logs'] },
] as const;

const TOPIC_ICONS = {
  position: LocateFixed,
  savedData: Star,
  mapArea: MapIcon,
  searchText: Search,
  stops: MapPin,
  trip: MODE_ICONS.tram,
  journey: RouteIcon,
  logs: EyeOff,
};

export function PrivacyView({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.privacy.title')} onBack={onBack}>
      <Callout
        icon={ShieldCheck}
        tone="positive"
        title={t('settings.privacy.summary')}
        message={t('settings.privacy.introduction')}
        style={styles.callout}
      />
      {SECTIONS.map(({ name, topics }) => (
        <RowGroup key={name} title={t(`settings.privacy.sections.${name}`)}>
          {topics.map((topic) => (
            <View key={topic} accessible tabIndex={0}>
              <ParagraphRow
                icon={TOPIC_ICONS[topic]}
                title={t(`settings.privacy.topics.${topic}.title`)}
                text={t(`settings.privacy.topics.${topic}.message`)}
              />
            </View>
          ))}
        </RowGroup>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ callout: { marginTop: SPACING.sm } });
