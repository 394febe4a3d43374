import { createElement } from 'react';
import { Text as WebText, useWindowDimensions } from 'react-native-web';

export * from 'react-native-web';

/** react-native-web ignores the two props that limit the font scale. Nested text inherits the limit. */
export function Text({ allowFontScaling, maxFontSizeMultiplier, style, ...props }) {
  const { fontScale } = useWindowDimensions();
  const maxFontScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
  const scaleStyle = maxFontScale && { textSizeAdjust: `${Math.min(fontScale, maxFontScale) * 100}%` };
  return createElement(WebText, { ...props, style: [style, scaleStyle] });
}
