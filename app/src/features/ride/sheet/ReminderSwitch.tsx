import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStorage } from '../../../storage/storageContext';
import { useSettings } from '../../../storage/storageHooks';
import { createThemedStyles, RADIUS, SwitchRow } from '../../../ui';

export function ReminderSwitch(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStorage();
  return (
    <View style={useStyles().frame}>
      <SwitchRow
        title={t('ride.reminder.title')}
        subtitle={t('ride.reminder.subtitle')}
        isOn={useSettings().isArrivalReminderEnabled}
        onChange={(isArrivalReminderEnabled) => settings.updateValues({ isArrivalReminderEnabled })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderWidth: 1, borderColor: colors.hairline, borderRadius: RADIUS.card, overflow: 'hidden' },
}));
