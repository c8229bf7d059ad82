// Renders the app's icons. Run it after changing the logo or the dark palette.
import { LOGO_PATH, LOGO_SIZE } from '../../src/constants/logo';
import { PALETTES } from '../../src/constants/theme';
import { launchChromium } from '../node/launchChromium';
import { runScript } from './runScript';

interface IconSpec {
  name: string;
  sizePx: number;
  /** The logo's share of the image's width. */
  logoScale: number;
  color: string;
  backgroundColor?: string;
}

const { accent, background } = PALETTES.dark;

const ICONS: IconSpec[] = [
  { name: 'icon', sizePx: 1024, logoScale: 0.8, color: accent, backgroundColor: background },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.56, color: accent },
  { name: 'logo', sizePx: 512, logoScale: 1, color: accent },
  // Android requires white on a transparent background.
  { name: 'notification-icon', sizePx: 96, logoScale: 1.1, color: '#FFFFFF' },
];

function renderIconHtml({ logoScale, color, backgroundColor = 'transparent' }: IconSpec): string {
  const viewSize = LOGO_SIZE / logoScale;
  const origin = (LOGO_SIZE - viewSize) / 2;
  return `<body style="margin: 0; background: ${backgroundColor}">
    <svg viewBox="${origin} ${origin} ${viewSize} ${viewSize}" style="display: block">
      <path d="${LOGO_PATH}" fill="${color}" />
    </svg>
  </body>`;
}

runScript(async () => {
  const browser = await launchChromium();
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
      await page.setContent(renderIconHtml(icon));
      await page.screenshot({ path: `assets/icons/${icon.name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
