import { PAIN_ZONE_IDS, type PainZoneId } from '../../../constants/painZones';
import { createTermMatcher } from '../terms';
import {
  type Cell,
  listCellItems,
  type Reading,
  readListCells,
  splitItems,
  toCellValue,
} from './cell';

const LEFT_SIDE = /\b(left|gauches?)\b|(^| )[gl]$|^l /;
const RIGHT_SIDE = /\b(right|droite?s?)\b|(^| )[dr]$|^r /;
const BOTH_SIDES = /\b(both|deux|bilaterale?|temples|tempes|eyes|yeux)\b/;
const HEAD = /\b(head|tete|crane|hemicrani\w+|unilaterale?)\b/;
/** The comma of "Forehead, left" does not end an item. */
const COMMA_BEFORE_SIDE = /,(?= ?(?:left|right|(?:[aà] )?(?:gauche|droite)) ?(?:[,;]|$))/gi;
const FILLER_WORD =
  /^(left|right|gauches?|droite?s?|both|deux|bilaterale?|side|cotes?|the|of|or|ou|de|des|du|la|les?|[adglr])$/;

/** Terms have no side and no filler word. */
const matchArea = createTermMatcher({
  forehead: ['forehead|front( head)?|frontale?'],
  temple: ['temples?|tempes?|temporale?'],
  eye: ['((around|behind|autour|derriere) )*(eyes?|oeil|yeux)'],
  jaw: ['jaw|cheek|machoire|joue'],
  parietal: ['parietale?'],
  occiput: ['back head( lower| upper)?|occiput|occipitale?|arriere (tete|crane)'],
  neck: ['(back )?neck|nuque|cou'],
  vertex: ['top head|crown|vertex|(sommet|dessus) (tete|crane)'],
});

/** These cross the midline, so they mean both sides when the text names none. */
const MIDLINE_AREAS = ['forehead', 'occiput', 'neck'];

function findArea(item: string): ReturnType<typeof matchArea> {
  const words = item.match(/[a-z]+/g) ?? [];
  return matchArea(words.filter((word) => !FILLER_WORD.test(word)).join(' '));
}

/** Returns no zone for a side without an area, or for a temple, eye or jaw without a side. */
function parsePainZones(item: string): PainZoneId[] {
  const area = findArea(item);
  if (area === null) {
    return [];
  }
  if (area === 'vertex') {
    return [area];
  }
  const isLeft = LEFT_SIDE.test(item);
  if (isLeft !== RIGHT_SIDE.test(item)) {
    return [isLeft ? `${area}Left` : `${area}Right`];
  }
  const isBilateral = isLeft || BOTH_SIDES.test(item) || MIDLINE_AREAS.includes(area);
  return isBilateral ? [`${area}Left`, `${area}Right`] : [];
}

export function mentionsHeadArea(text: string): boolean {
  const value = toCellValue(text);
  return (
    [LEFT_SIDE, RIGHT_SIDE, BOTH_SIDES, HEAD].some((pattern) => pattern.test(value)) ||
    splitItems(value).some(findArea)
  );
}

export function readPainZones(cells: Cell[]): Reading<PainZoneId[]> {
  const { value, unreadCells } = readListCells(cells, (cell) =>
    listCellItems({ ...cell, text: cell.text.replace(COMMA_BEFORE_SIDE, ' ') }).map(parsePainZones),
  );
  return { value: PAIN_ZONE_IDS.filter((zoneId) => value.includes(zoneId)), unreadCells };
}
