import type { ImportedIntake } from '../../../types/csvImport';
import type { TimeOfDay } from '../../../types/primitives';
import type { Language } from '../../../types/settings';
import { findCatalogEntry, identifyMedication } from '../../medications/catalog';
import { isAffirmative, isNegative, splitItems, toCellValue } from './cell';
import { parseTime } from './time';

interface MedicationMention extends Pick<
  ImportedIntake,
  'medicationName' | 'catalogEntry' | 'dose'
> {
  time: TimeOfDay | null;
}

interface MedicationList {
  mentions: MedicationMention[];
  isFullyRead: boolean;
}

const DOSE_UNITS = [
  'mg|g|gr|mcg|µg|ml|doses?',
  'tabs?|tablets?|pills?|caps|capsules?|sprays?|injections?|drops|oral|nasal|odt',
  'cps?|cpr|comprim[eé]s?|cachets?|g[eé]lules?|sachets?|gouttes|suppos?|suppositoires?|prises?|fois',
].join('|');
const DOSE_WORD = new RegExp(`^[\\d.,/½x×*]*(${DOSE_UNITS})?$`, 'i');

/** Needs "h", ":" or am/pm, because a bare number is a dose. */
const TIME_IN_TEXT =
  /(?:(?:^| )(?:à|a|at|vers) |@ ?)?\b\d{1,2}(?:(?:[:.]\d\d)? ?[ap]m|:\d\d| ?h(?:\d\d)?)\b/i;
const NOT_TAKEN =
  /^(no|not|none|without|pas|sans|aucune?|rien|plus de)\b|\b(not taken?|n't take|forgot|ran out|(pas|non) pris|oubli)/;
/** A slash separates names, but not "1/2" or "mg/ml". Caffeine stays with the name before it. */
const PLUS_SEPARATOR = /(?:\+|\/(?= ?[a-zà-ÿ]{5}))(?! ?caff?[eé]ine|[^(]*\))/i;
const WITH_SEPARATOR = /\s(?:with|avec|plus|-)\s(?!cod[eé]ine)/i;
const CLASS_HEADER = /^(triptans?|nsaids?|ains|painkillers?|antalgiques?|anti-?inflammatoires?)$/;
const HEADER_FILLER = /\(.*\)|\?|\b(taken|pris)\b/gi;

/** Returns whether `header` itself names a medication, so that its cells hold a Yes or a dose. */
export function isMedicationHeader(header: string): boolean {
  const name = toCellValue(header.replace(HEADER_FILLER, ''));
  const match = identifyMedication(name);
  return match ? match.otherWords.every((word) => DOSE_WORD.test(word)) : CLASS_HEADER.test(name);
}

function isCombinationAnalgesic(text: string): boolean {
  return findCatalogEntry(text)?.class === 'combinationAnalgesic';
}

/** "Zomig + Advil" is two medications, and "paracetamol + codeine" is one. */
function splitAtPlus(item: string): string[] {
  const parts = splitItems(item, PLUS_SEPARATOR);
  const isCombination =
    parts.length > 1 && isCombinationAnalgesic(item) && !parts.some(isCombinationAnalgesic);
  return isCombination ? [item] : parts;
}

/** "Zomig with Advil" is two medications, and "Advil with food" is one. */
function splitAtWith(item: string): string[] {
  const parts = splitItems(item, WITH_SEPARATOR);
  return parts.length > 1 && parts.every(findCatalogEntry) ? parts : [item];
}

function parseMedication(item: string, language: Language): MedicationList {
  const timeText = TIME_IN_TEXT.exec(item)?.[0] ?? '';
  const time = parseTime(toCellValue(timeText));
  const untimedText = time === null ? item : item.replace(timeText, ' ');
  const spacedText = untimedText.replace(/([a-z]{3})(\d)/gi, '$1 $2').replace(/\.$/, '');
  const words = splitItems(spacedText, /[\s()]+(?:[-:] )?/);
  const dose = words.filter((word) => DOSE_WORD.test(word)).join(' ');
  const name = words.filter((word) => !DOSE_WORD.test(word)).join(' ');
  const nameValue = toCellValue(name);
  if (!/^[a-z]{2}/.test(nameValue) || isAffirmative(nameValue) || NOT_TAKEN.test(nameValue)) {
    return { mentions: [], isFullyRead: false };
  }

  const match = identifyMedication(untimedText);
  if (match === null) {
    return {
      mentions: [{ medicationName: name, catalogEntry: null, dose, time }],
      isFullyRead: true,
    };
  }
  const { entry, otherWords } = match;
  const medicationName = entry.aliases.includes(match.name) ? match.name : entry[language];
  // Other words can change what a time means, as in "Zomig 2h later".
  const isFullyRead = otherWords.every((word) => DOSE_WORD.test(word));
  return {
    mentions: [{ medicationName, catalogEntry: entry, dose, time: isFullyRead ? time : null }],
    isFullyRead,
  };
}

/** Reads a cell such as "2x Ibuprofen 400mg, Zomig at 14:30". */
export function parseMedicationList(
  text: string,
  header: string,
  language: Language,
): MedicationList {
  const headerName = isMedicationHeader(header) ? header.replace(HEADER_FILLER, '').trim() : null;
  const lists = splitItems(text)
    .filter((item) => !isNegative(toCellValue(item)))
    .flatMap(splitAtPlus)
    .flatMap(splitAtWith)
    .map((item) => {
      if (headerName === null || findCatalogEntry(item) || NOT_TAKEN.test(toCellValue(item))) {
        return parseMedication(item, language);
      }
      const isTick = isAffirmative(toCellValue(item));
      return parseMedication(isTick ? headerName : `${headerName} ${item}`, language);
    });
  return {
    mentions: lists.flatMap(({ mentions }) => mentions),
    isFullyRead: lists.every(({ isFullyRead }) => isFullyRead),
  };
}
