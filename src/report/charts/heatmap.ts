import {
  HEAD_HEIGHT,
  HEAD_VIEW_NAMES,
  HEAD_VIEWS,
  HEAD_WIDTH,
  type HeadViewName,
  type HeadZone,
} from '../../constants/headGeometry';
import type { LocationCounts } from '../../domain/analysis/attackStatistics';
import {
  findHeatLevel,
  formatHeatBand,
  type HeatLevel,
  listHeatBands,
} from '../../domain/analysis/heatScale';
import { renderColumns } from '../elements';
import { type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';
import { COLORS, type Shade, SHADES } from '../styles';

const SHADES_BY_LEVEL: Record<HeatLevel, Shade> = {
  1: SHADES.lightest,
  2: SHADES.light,
  3: SHADES.dark,
  4: SHADES.darkest,
};

function renderZone({ id, path, anchor }: HeadZone, locationCounts: LocationCounts): Markup {
  const attackCount = locationCounts[id] ?? 0;
  const level = findHeatLevel(listHeatBands(locationCounts), attackCount);
  if (level === null) {
    return markup`<path data-zone="${id}" fill="${COLORS.paper}" d="${path}"/>`;
  }
  const { fill, text } = SHADES_BY_LEVEL[level];
  return markup`<path data-zone="${id}" fill="${fill}" d="${path}"/>
    <text x="${anchor.x}" y="${anchor.y + 4}" font-size="13" fill="${text}" stroke="none">${attackCount}</text>`;
}

function renderHeadView(
  viewName: HeadViewName,
  locationCounts: LocationCounts,
  { t }: ReportLocale,
): Markup {
  const { backgroundPaths, zones, featurePaths, sideLabels } = HEAD_VIEWS[viewName];
  const caption = t(`report.location.views.${viewName}`);
  const sideLetters = sideLabels.map(
    ({ side, x, y }) => markup`<text x="${x}" y="${y}">${t(`catalog.sideLetters.${side}`)}</text>`,
  );
  return markup`<figure class="center">
    <svg role="img" aria-label="${caption}" viewBox="0 0 ${HEAD_WIDTH} ${HEAD_HEIGHT}" font-weight="bold" text-anchor="middle">
      <g stroke="${COLORS.outline}" stroke-linecap="round" stroke-linejoin="round">
        ${backgroundPaths.map((path) => markup`<path fill="${COLORS.paper}" d="${path}"/>`)}
        ${zones.map((zone) => renderZone(zone, locationCounts))}
        ${featurePaths.map((path) => markup`<path fill="none" stroke-width="2" d="${path}"/>`)}
      </g>
      <g font-size="18" fill="${COLORS.navy}">${sideLetters}</g>
    </svg>
    <figcaption class="note">${caption}</figcaption>
  </figure>`;
}

export function renderHeatmap(locationCounts: LocationCounts, locale: ReportLocale): Markup {
  const views = HEAD_VIEW_NAMES.map((viewName) => renderHeadView(viewName, locationCounts, locale));
  const legendItems = listHeatBands(locationCounts).map(
    (band) => markup`<span>
      <svg aria-hidden="true" width="12pt" height="8pt"><rect width="100%" height="100%" fill="${SHADES_BY_LEVEL[band.level].fill}"/></svg>
      ${formatHeatBand(band)}
    </span>`,
  );
  return markup`${renderColumns(views)}
    <p class="legend"><span>${locale.t('report.location.legend')}</span>${legendItems}</p>`;
}
