import { darkColors, lightColors, type AppColors } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_COLOR_PAIRS: [foreground: keyof AppColors, background: keyof AppColors][] = [
  ['onSurface', 'surfaceRaised'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['onSurfaceVariant', 'primaryContainer'],
  ['primary', 'background'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['onError', 'error'],
  ['info', 'infoContainer'],
  ['inversePrimary', 'inverseSurface'],
  ['onBrand', 'badge'],
  ['onBrandMuted', 'brandMedium'],
  ['brandAccent', 'brandDark'],
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives text enough contrast in the %s theme', (_name, colors) => {
  const faintPairs = TEXT_COLOR_PAIRS.filter(
    ([foreground, background]) =>
      getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(faintPairs).toEqual([]);
});
