import { groupByKey } from '../../domain/collections';
import { getMonth } from '../../domain/dates';
import { DAY_MARKS, type DayMark, type ReportDay } from '../../domain/report/calendar';
import type { ReportData } from '../../domain/report/reportData';
import { capitalizeText } from '../../i18n/formatter';
import {
  CELL_HEIGHT,
  CELL_WIDTH,
  MARK_SHAPES,
  renderDayCell,
  renderOutline,
} from '../charts/calendarCells';
import { renderSection } from '../elements';
import { type Content, type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';
import { COLORS } from '../styles';

const COLUMN_COUNT = 31;
const LABEL_WIDTH = 54;
const HEADER_HEIGHT = 10;
const MARK_STRIP_HEIGHT = 8;
const ROW_HEIGHT = CELL_HEIGHT + MARK_STRIP_HEIGHT + 2.5;
const MARK_SPACING = 5.2;

function renderTranslated(x: number, y: number, content: Content): Markup {
  return markup`<g transform="translate(${x} ${y})">${content}</g>`;
}

function renderMarks(marks: DayMark[]): Markup[] {
  const spacing = Math.min(MARK_SPACING, CELL_WIDTH / marks.length);
  const firstX = (CELL_WIDTH - spacing * (marks.length - 1)) / 2;
  return marks.map((mark, index) =>
    renderTranslated(firstX + index * spacing, CELL_HEIGHT + 1.5, MARK_SHAPES[mark]),
  );
}

function renderMonthRow(label: string, days: ReportDay[]): Markup {
  const cells = days.map((day, index) =>
    renderTranslated(LABEL_WIDTH + index * CELL_WIDTH, 0, [
      renderDayCell(day),
      renderMarks(day.marks),
      renderOutline(CELL_HEIGHT + MARK_STRIP_HEIGHT),
    ]),
  );
  return markup`<text y="13.5" font-size="9" text-anchor="start">${label}</text>${cells}`;
}

function renderGrid(days: ReportDay[], { t, formatMonth }: ReportLocale): Markup {
  const months = [...groupByKey(days, ({ date }) => getMonth(date))];
  const width = LABEL_WIDTH + COLUMN_COUNT * CELL_WIDTH + 1;
  const height = HEADER_HEIGHT + months.length * ROW_HEIGHT;
  const dayNumbers = Array.from(
    { length: COLUMN_COUNT },
    (_, index) =>
      markup`<text x="${LABEL_WIDTH + (index + 0.5) * CELL_WIDTH}" y="7">${index + 1}</text>`,
  );
  const rows = months.map(([month, monthDays], index) =>
    renderTranslated(
      0,
      HEADER_HEIGHT + index * ROW_HEIGHT,
      renderMonthRow(capitalizeText(formatMonth(month, 'medium')), monthDays),
    ),
  );
  return markup`<svg role="img" aria-label="${t('report.calendar.description')}" viewBox="0 0 ${width} ${height}" text-anchor="middle" fill="${COLORS.text}">
    <g font-size="7.5" fill="${COLORS.muted}">${dayNumbers}</g>
    ${rows}
  </svg>`;
}

/** Lists only the marks in use, so that it does not reveal what the patient left out. */
function renderLegend(days: ReportDay[], { t }: ReportLocale): Markup {
  const sampleDays = [
    { name: 'migraine', isTracked: true, headache: { headacheType: 'migraine', intensity: 7 } },
    { name: 'other', isTracked: true, headache: { headacheType: 'other', intensity: 3 } },
    { name: 'untracked', isTracked: false, headache: null },
  ] as const;
  const cellItems = sampleDays.map(
    (day) => markup`<span>
      <svg aria-hidden="true" width="12pt" height="10pt" viewBox="0 0 ${CELL_WIDTH} ${CELL_HEIGHT}" text-anchor="middle">${renderDayCell(day)}${renderOutline(CELL_HEIGHT)}</svg>
      ${t(`report.calendar.cells.${day.name}`)}
    </span>`,
  );
  const markItems = DAY_MARKS.filter((mark) => days.some(({ marks }) => marks.includes(mark))).map(
    (mark) => markup`<span>
      <svg aria-hidden="true" width="7pt" height="8pt" viewBox="-3 -1 6 7" text-anchor="middle">${MARK_SHAPES[mark]}</svg>
      ${t(`report.calendar.marks.${mark}`)}
    </span>`,
  );
  return markup`<p class="legend">${cellItems}</p><p class="legend">${markItems}</p>`;
}

export function renderCalendar({ days }: ReportData, locale: ReportLocale): Markup {
  return renderSection(locale.t('report.calendar.title'), [
    renderGrid(days, locale),
    renderLegend(days, locale),
  ]);
}
