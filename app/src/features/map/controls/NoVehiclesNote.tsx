import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, MAX_MAP_TEXT_SCALE, Text } from '../../../ui';
import { MapCaption } from './MapCaption';

export function NoVehiclesNote({ isCountryView }: { isCountryView: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <MapCaption gap={6}>
      <Icon icon={Moon} size={14} color="secondary" />
      <Text variant="detail" color="secondary" maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE} style={styles.text}>
        {isCountryView ? t('map.noTrains') : t('map.noVehicles')}
      </Text>
    </MapCaption>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
