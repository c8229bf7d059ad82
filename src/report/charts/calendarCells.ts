import type { DayHeadache, DayMark, ReportDay } from '../../domain/report/calendar';
import { INTENSITY_BANDS } from '../../types/history';
import { type Content, type Markup, markup } from '../markup';
import { COLORS, type Shade, SHADES } from '../styles';

export const CELL_WIDTH = 15;
export const CELL_HEIGHT = 13;

/** Each mark has its own shape, is centred on x = 0 and spans y = 0 to 5. */
export const MARK_SHAPES: Record<DayMark, Markup> = {
  triptan: markup`<text y="5" font-size="7" font-weight="bold">T</text>`,
  otherAcute: markup`<text y="5" font-size="7">A</text>`,
  periodStart: markup`<circle cy="2.5" r="2.3" fill="${COLORS.danger}"/>`,
  injection: markup`<path d="M-2.5,0 H2.5 L0,5 Z" fill="${COLORS.navy}"/>`,
};

export function renderOutline(height: number): Markup {
  return markup`<rect width="${CELL_WIDTH}" height="${height}" fill="none" stroke="${COLORS.outline}" stroke-width="0.4"/>`;
}

function renderIntensity(intensity: number | null, fill: string): Markup {
  return markup`<text x="${CELL_WIDTH / 2}" y="9.4" font-size="8" font-weight="bold" fill="${fill}">${intensity ?? '?'}</text>`;
}

function getMigraineShade(intensity: number | null): Shade {
  if (intensity === null || intensity <= INTENSITY_BANDS.mild.max) {
    return SHADES.lightest;
  }
  return intensity < INTENSITY_BANDS.severe.min ? SHADES.light : SHADES.darkest;
}

function renderHeadache({ headacheType, intensity }: DayHeadache): Markup {
  if (headacheType === 'migraine') {
    const { fill, text } = getMigraineShade(intensity);
    return markup`<rect width="${CELL_WIDTH}" height="${CELL_HEIGHT}" fill="${fill}"/>
      ${renderIntensity(intensity, text)}`;
  }
  return markup`
    <circle cx="${CELL_WIDTH / 2}" cy="${CELL_HEIGHT / 2}" r="5.6" fill="none" stroke="${COLORS.muted}" stroke-width="0.6"/>
    ${renderIntensity(intensity, COLORS.muted)}`;
}

/** Draws a day's cell with its top left corner at the origin. */
export function renderDayCell({
  headache,
  isTracked,
}: Pick<ReportDay, 'headache' | 'isTracked'>): Content {
  if (headache !== null) {
    return renderHeadache(headache);
  }
  const slash = markup`<path d="M0,${CELL_HEIGHT} L${CELL_WIDTH},0" stroke="${COLORS.muted}" stroke-width="0.4"/>`;
  return !isTracked && slash;
}
