// Renders the app's icons. Run it after changing the logo or the dark palette.
import { writeFileSync } from 'node:fs';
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

const DRAWABLE_PATH = 'modules/accalmie-surfaces/android/src/main/res/drawable/accalmie_logo.xml';
const DRAWABLE_XML = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="${LOGO_SIZE}"
  android:viewportHeight="${LOGO_SIZE}">
  <path android:fillColor="@color/accalmie_accent" android:pathData="${LOGO_PATH}" />
</vector>
`;

/** A control accepts only a symbol. The ids and guides are those of the SF Symbols template. */
const SYMBOL_PATH = 'targets/shared/Shared.xcassets/logo.symbolset/logo.svg';
const SYMBOL_SVG = `<svg version="1.1" xmlns="http://www.w3.org/2000/svg" width="3300" height="2200">
  <g id="Notes">
    <text id="template-version" transform="matrix(1 0 0 1 3036 1933)">Template v.3.0</text>
  </g>
  <g id="Guides" stroke="black" stroke-width="0.5">
    <line id="Capline-S" x1="263" x2="3036" y1="625.54" y2="625.54" />
    <line id="Baseline-S" x1="263" x2="3036" y1="696" y2="696" />
    <line id="Capline-M" x1="263" x2="3036" y1="1055.54" y2="1055.54" />
    <line id="Baseline-M" x1="263" x2="3036" y1="1126" y2="1126" />
    <line id="Capline-L" x1="263" x2="3036" y1="1485.54" y2="1485.54" />
    <line id="Baseline-L" x1="263" x2="3036" y1="1556" y2="1556" />
    <line id="left-margin-Regular-M" x1="1400" x2="1400" y1="1030" y2="1150" />
    <line id="right-margin-Regular-M" x1="1530" x2="1530" y1="1030" y2="1150" />
  </g>
  <g id="Symbols">
    <g id="Regular-M" transform="matrix(1.4 0 0 1.4 1395 1017)">
      <path d="${LOGO_PATH}" />
    </g>
  </g>
</svg>
`;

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
  writeFileSync(DRAWABLE_PATH, DRAWABLE_XML);
  writeFileSync(SYMBOL_PATH, SYMBOL_SVG);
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
