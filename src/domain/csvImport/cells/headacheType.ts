import type { HeadacheType } from '../../../types/attack';
import {
  type Cell,
  isAffirmative,
  isNegative,
  listCellItems,
  type Reading,
  toCellValue,
} from './cell';

const MIGRAINE = /migrain|aura/;
const NOT_MIGRAINE = /\b(non?|not|pas)\b.*migrain/;
const OTHER_HEADACHE =
  /headache|tension|cluster|sinus|cervic|other|cephalee|(mal|maux) de tete|algie|autre|\btth\b/;

/** A row is a migraine unless it names another headache, or answers No under "Migraine". */
export function readHeadacheType(cells: Cell[]): Reading<HeadacheType> {
  // A score under "Migraine" or "Headache" answers Yes.
  const items = cells.flatMap((cell) =>
    /^[1-9]/.test(cell.value) ? toCellValue(cell.header) : listCellItems(cell),
  );
  const isMigraine = items.some((item) => MIGRAINE.test(item) && !NOT_MIGRAINE.test(item));
  const isOther =
    items.some((item) => OTHER_HEADACHE.test(item) || NOT_MIGRAINE.test(item)) ||
    cells.some(({ value }) => isNegative(value));
  return {
    value: isOther && !isMigraine ? 'other' : 'migraine',
    unreadCells: cells.filter(
      ({ value }) => value !== 'migraine' && !isAffirmative(value) && !isNegative(value),
    ),
  };
}
