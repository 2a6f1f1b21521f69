import path from 'node:path';

import { chromium } from '@playwright/test';

import { BRAND_MARK } from '@/ui/theme/brandMark';
import { ACCENT_COLORS, NEUTRAL_COLORS } from '@/ui/theme/tokens';

import { findChromium } from '../findChromium';

interface BrandImage {
  fileName: string;
  markColor: string;
  /** The mark's size relative to its size on a full tile. */
  markScale: number;
  /** The image is transparent around the mark when this is absent. */
  backgroundColor?: string;
}

const IMAGE_SIZE_PX = 1024;
/** An Android launcher shows the central 72 dp of an adaptive icon's 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

const { brand, light, dark } = ACCENT_COLORS.green;
const { onBrand } = NEUTRAL_COLORS.light;

const BRAND_IMAGES: BrandImage[] = [
  { fileName: 'icon.png', markColor: onBrand, markScale: 1, backgroundColor: brand },
  { fileName: 'adaptive-icon-foreground.png', markColor: onBrand, markScale: ADAPTIVE_ICON_SCALE },
  // Android reads only the alpha channel of a themed icon.
  { fileName: 'adaptive-icon-monochrome.png', markColor: 'black', markScale: ADAPTIVE_ICON_SCALE },
  { fileName: 'splash-light.png', markColor: light.primary, markScale: 1 },
  { fileName: 'splash-dark.png', markColor: dark.primary, markScale: 1 },
];

function buildHtml({ markColor, markScale, backgroundColor = 'transparent' }: BrandImage): string {
  const { viewBoxSize, kidneyPath, ureterPath, ureterStrokeWidth, ureterOpacity } = BRAND_MARK;
  return `
    <body style="margin: 0; background: ${backgroundColor}">
      <svg viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" style="display: block; scale: ${markScale}">
        <path d="${ureterPath}" fill="none" stroke="${markColor}" stroke-linecap="round"
          stroke-width="${ureterStrokeWidth}" opacity="${ureterOpacity}" />
        <path d="${kidneyPath}" fill="${markColor}" />
      </svg>
    </body>`;
}

/** Renders the app icon, the adaptive icon layers and the splash images as PNG files. */
export async function writeBrandImages(outputDirectory: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const image of BRAND_IMAGES) {
      await page.setContent(buildHtml(image));
      await page.screenshot({
        path: path.join(outputDirectory, image.fileName),
        omitBackground: image.backgroundColor === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}
