import type { RiskRatio } from '../../domain/statistics/mantelHaenszel';
import { type Content, type Markup, markup } from '../markup';
import { COLORS } from '../styles';

export const PLOT_WIDTH_PT = 84;

const PLOT_HEIGHT_PT = 10;
const MIN_RATIO = 0.6;
const MAX_RATIO = 12;
const AXIS_TICKS = [1, 2, 4, 8];

/** The scale is logarithmic. A `ratio` outside it is drawn at the edge. */
function toPlotX(ratio: number): number {
  const position = Math.log(ratio / MIN_RATIO) / Math.log(MAX_RATIO / MIN_RATIO);
  return PLOT_WIDTH_PT * Math.min(Math.max(position, 0), 1);
}

function renderPlotRow(content: Content): Markup {
  return markup`<svg aria-hidden="true" width="${PLOT_WIDTH_PT}pt" height="${PLOT_HEIGHT_PT}pt" viewBox="0 0 ${PLOT_WIDTH_PT} ${PLOT_HEIGHT_PT}" fill="${COLORS.navy}">${content}</svg>`;
}

export function renderRatioAxis(): Markup {
  return renderPlotRow(
    AXIS_TICKS.map(
      (ratio) =>
        markup`<text x="${toPlotX(ratio)}" y="8" font-size="8" text-anchor="middle">${ratio}</text>`,
    ),
  );
}

/** Draws the estimate and its interval against a line at 1, which is no difference in risk. */
export function renderRatioInterval({ estimate, lowerBound, upperBound }: RiskRatio): Markup {
  const middleY = PLOT_HEIGHT_PT / 2;
  return renderPlotRow(markup`
    <path d="M${toPlotX(1)},0 V${PLOT_HEIGHT_PT}" stroke="${COLORS.muted}" stroke-width="0.5"/>
    <path d="M${toPlotX(lowerBound)},${middleY} H${toPlotX(upperBound)}" stroke="${COLORS.navy}"/>
    <circle cx="${toPlotX(estimate)}" cy="${middleY}" r="2.2"/>`);
}
