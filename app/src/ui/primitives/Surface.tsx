import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SurfaceContext, type SurfaceName } from '../theme/surfaceContext';
import { useTheme } from '../theme/themeContext';

/** Paints a background and tells the controls and badges on it which colour they must stand out from. */
export function Surface({ name, style, ...props }: ViewProps & { name: SurfaceName }): ReactElement {
  const { colors } = useTheme();
  return (
    <SurfaceContext value={name}>
      <View {...props} style={[{ backgroundColor: colors[name] }, style]} />
    </SurfaceContext>
  );
}
