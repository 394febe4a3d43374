import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToneColors } from '../theme/surfaceContext';
import type { ColorName, Tone } from '../theme/themes';
import { RADIUS, SIZE } from '../theme/tokens';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  color?: ColorName;
  fill?: ColorName;
}

export function IconDisc({ icon, tone = 'neutral', color, fill }: IconDiscProps): ReactElement {
  const { foreground, backgroundColor } = useToneColors(tone);
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <Icon icon={icon} size={19} color={color ?? foreground} fill={fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.compactControl,
    height: SIZE.compactControl,
    borderRadius: RADIUS.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
