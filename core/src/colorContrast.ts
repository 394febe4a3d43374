/** WCAG 2 contrast between `#RRGGBB` colours. */

const MIN_TEXT_CONTRAST_RATIO = 4.5;

function getLinearChannel(color: string, offset: number): number {
  const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Prefers white, which reads better on saturated colours. Black has enough contrast wherever white has not. */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, '#FFFFFF') >= MIN_TEXT_CONTRAST_RATIO ? '#FFFFFF' : '#000000';
}

/** Mixes `share` (0 to 1) of `color` into `baseColor`. Both are `#RRGGBB`. */
export function mixColors(color: string, baseColor: string, share: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16);
    const baseChannel = parseInt(baseColor.slice(offset, offset + 2), 16);
    return Math.round(channel * share + baseChannel * (1 - share));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Darkens `lineColor` a little where that allows white text, because black on a saturated red reads poorly. */
export function getBadgeColor(lineColor: string): string {
  const shades = [1, 0.96, 0.92].map((share) => mixColors(lineColor, '#000000', share).toUpperCase());
  return shades.find((shade) => getReadableTextColor(shade) === '#FFFFFF') ?? lineColor;
}
