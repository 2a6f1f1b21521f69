import { STAGES } from '@/domain/types';

import { ACCENT_NAMES, createTheme, findAccentName, getAccentHex, type ColorName } from './theme';

/** WCAG 2 level AA for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;

const CONTENT_COLORS: ColorName[] = ['text', 'textMuted', 'primary', 'error'];

/** The text colors that the UI draws on each background. */
const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ['background', CONTENT_COLORS],
  ['surface', CONTENT_COLORS],
  ['surfaceMuted', CONTENT_COLORS],
  ['primaryContainer', ['primary', 'text']],
  ['errorContainer', ['error']],
  ['primary', ['onPrimary']],
  ['brand', ['onBrand', 'onBrandMuted']],
  ['inverse', ['onInverse']],
];

function calculateLuminance(color: string): number {
  if (!/^#[0-9A-F]{6}$/i.test(color))
    throw new Error(`Color "${color}" is not an opaque hex color.`);
  const getLinearChannel = (offset: number): number => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function calculateContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#FF0000', 4],
])('measures %s on white as %d', (color, ratio) => {
  expect(calculateContrastRatio(color, '#FFFFFF')).toBeCloseTo(ratio, 2);
});

describe.each(['light', 'dark'] as const)('contrast in the %s theme', (scheme) => {
  describe.each(ACCENT_NAMES)('with the %s accent', (accentName) => {
    const { colors } = createTheme(scheme, accentName);
    const pairs = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
      textColors.map((text) => ({ text, background })),
    );

    it.each(pairs)('is sufficient for $text on $background', ({ text, background }) => {
      expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  });

  describe.each(STAGES)('for the text of stage %s', (stage) => {
    const { colors, getStageColors } = createTheme(scheme, 'green');
    const { text, container } = getStageColors(stage);

    it.each([
      ['its container', container],
      ['surface', colors.surface],
      ['background', colors.background],
    ])('is sufficient on %s', (_, background) => {
      expect(calculateContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });
});

describe('findAccentName', () => {
  it('finds each of the six accents by its stored color', () => {
    expect(ACCENT_NAMES).toHaveLength(6);
    expect(ACCENT_NAMES.map(getAccentHex).map(findAccentName)).toEqual(ACCENT_NAMES);
  });

  it('falls back to green for an unknown color', () => {
    expect(findAccentName('#123456')).toBe('green');
  });
});
