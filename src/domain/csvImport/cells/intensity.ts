import { MAX_INTENSITY } from '../../../types/attack';
import type { Cell, Reading } from './cell';
import { parseNumber } from './number';

/** A score, its optional scale, and an optional comment without digits: "7/10 (severe)". */
const INTENSITY_PATTERN =
  /^([\d.,]+(?:e[-+]?\d+)?)(?: ?(?:\/|sur|out of) ?(\d+))?( [-(]\D+| [a-z ]+)?$/;
const HEADER_SCALE = /(?:\/|\bsur|\bout of|\b[01] ?(?:[-–àa]|to)) ?(\d+)/i;

function parseIntensity({ header, value }: Cell): { intensity: number; isExact: boolean } | null {
  const [, scoreText = '', cellScale, comment] = INTENSITY_PATTERN.exec(value) ?? [];
  const score = parseNumber(scoreText);
  const headerScale = Number(HEADER_SCALE.exec(header)?.[1] ?? MAX_INTENSITY);
  const scale = Number(cellScale ?? headerScale);
  if (score === null || score > scale || scale === 0) {
    return null;
  }
  // Unless the header gives that scale, "6/7" may hesitate between two scores out of 10.
  if (scale === score + 1 && scale !== headerScale && value.includes('/')) {
    return null;
  }
  const intensity = Math.round((score * MAX_INTENSITY) / scale);
  return { intensity, isExact: intensity === score && comment === undefined };
}

/** Converts another stated scale to 0-10 and rounds. The cell is then also kept in the notes. */
export function readIntensity(cells: Cell[]): Reading<number | null> {
  for (const cell of cells) {
    const result = parseIntensity(cell);
    if (result) {
      const unreadCells = cells.filter((other) => other !== cell || !result.isExact);
      return { value: result.intensity, unreadCells };
    }
  }
  return { value: null, unreadCells: cells };
}
