import { TRANSIT_MODES, type TransitMode } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ModalSheet, MODE_ICONS, SectionHeader, SPACING, SwitchRow } from '../../../ui';
import { WalkingPaceControl } from './WalkingPaceControl';

interface OptionsSheetProps {
  modes: readonly TransitMode[];
  onChangeModes: (modes: readonly TransitMode[]) => void;
  onClose: () => void;
}

export function OptionsSheet({ modes, onChangeModes, onClose }: OptionsSheetProps): ReactElement {
  const { t } = useTranslation();

  function setMode(changedMode: TransitMode, isOn: boolean): void {
    onChangeModes(TRANSIT_MODES.filter((mode) => (mode === changedMode ? isOn : modes.includes(mode))));
  }

  return (
    <ModalSheet title={t('planner.options.title')} onClose={onClose}>
      <SectionHeader title={t('planner.options.modes')} style={[styles.gutter, styles.firstHeader]} />
      {TRANSIT_MODES.map((mode) => (
        <SwitchRow
          key={mode}
          icon={MODE_ICONS[mode]}
          title={t(`general.modes.${mode}`)}
          isOn={modes.includes(mode)}
          disabled={modes.length === 1 && modes.includes(mode)}
          onChange={(isOn) => setMode(mode, isOn)}
        />
      ))}
      <SectionHeader title={t('planner.options.walkingPace')} style={styles.gutter} />
      <View style={styles.gutter}>
        <WalkingPaceControl />
        <Button label={t('general.done')} onPress={onClose} style={styles.button} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.gutter },
  firstHeader: { paddingTop: 0, paddingBottom: SPACING.xs },
  button: { marginTop: SPACING.lg },
});
