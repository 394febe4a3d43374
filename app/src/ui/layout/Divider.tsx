import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themeContext';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: inset, backgroundColor: colors.hairline }} />;
}
