import { useStore } from '@nanostores/react';
import { HOUR_SEC, LANGUAGES, type Language } from '@transit/core';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../../i18n/resolveLanguage';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/servicesContext';
import { useStorage } from '../../storage/storageContext';
import { useSettings } from '../../storage/storageHooks';
import { MODE_ICONS } from '../../ui';
import { WALKING_PACES } from '../planner';
import { ChoiceRow } from './ChoiceRow';

/** Not translated, so that a rider finds their language in an interface that they cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = { nl: 'Nederlands', fr: 'Français', en: 'English' };
const PACE_ICONS = { slow: Turtle, normal: MODE_ICONS.walk, fast: Rabbit };

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStorage();
  const systemLanguage = resolveLanguage('system', useStore(useServices().systemLanguageTag));
  return (
    <ChoiceRow
      icon={Languages}
      title={t('settings.language')}
      note={t('settings.languageNote')}
      choices={[
        { value: 'system', title: t('settings.system'), subtitle: LANGUAGE_NAMES[systemLanguage] },
        ...LANGUAGES.map((language) => ({ value: language, title: LANGUAGE_NAMES[language] })),
      ]}
      value={useSettings().language}
      onChange={(language) => settings.updateValues({ language })}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStorage();
  return (
    <ChoiceRow
      icon={SunMoon}
      title={t('settings.appearance.title')}
      choices={[
        {
          value: 'system',
          icon: Smartphone,
          title: t('settings.system'),
          subtitle: t('settings.systemNote'),
        },
        { value: 'light', icon: Sun, title: t('settings.appearance.light') },
        { value: 'dark', icon: Moon, title: t('settings.appearance.dark') },
      ]}
      value={useSettings().appearance}
      onChange={(appearance) => settings.updateValues({ appearance })}
    />
  );
}

export function WalkingPaceRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { settings } = useStorage();
  return (
    <ChoiceRow
      icon={MODE_ICONS.walk}
      title={t('planner.options.walkingPace')}
      note={t('planner.options.walkingPaceNote')}
      choices={WALKING_PACES.map(({ name, walkSpeedMps }) => ({
        value: walkSpeedMps,
        icon: PACE_ICONS[name],
        title: t(`planner.options.paces.${name}`),
        subtitle: t('settings.walkSpeed', { distance: formatDistance(walkSpeedMps * HOUR_SEC) }),
      }))}
      value={useSettings().walkSpeedMps}
      onChange={(walkSpeedMps) => settings.updateValues({ walkSpeedMps })}
    />
  );
}
