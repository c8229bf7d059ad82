import {
  type ContextField,
  type ContextSnapshot,
  type ContextValues,
  contextValuesSchema,
  type DailyContext,
} from '../../types/context';
import type { CalendarDate, Instant } from '../../types/primitives';
import type { CycleValues } from '../cycle/cycleValues';
import { type FieldScope, listMissingFields } from './fields';

const EMPTY_VALUES = contextValuesSchema.parse({});

/** A snapshot with the start of its attack. */
export interface AttackSnapshot extends ContextSnapshot {
  startAt: Instant;
  date: CalendarDate;
}

export type ContextRow = DailyContext | AttackSnapshot;

export type RowContent = ContextValues & Pick<ContextRow, 'missing'>;

export function isAttackSnapshot(row: ContextRow): row is AttackSnapshot {
  return 'startAt' in row;
}

export function getRowKey(row: ContextRow): string {
  return isAttackSnapshot(row) ? row.id : row.date;
}

function listFields(values: Partial<ContextValues>): ContextField[] {
  return Object.keys(values) as ContextField[];
}

/** Returns the content of a row before any source has been read. */
export function createRowContent(
  { cycleDay, cyclePhase }: CycleValues,
  scope: FieldScope,
): RowContent {
  const values = { ...EMPTY_VALUES, cycleDay, cyclePhase };
  return { ...values, missing: listMissingFields(values, scope) };
}

/** Returns the `values` that may be stored: no null, and no replacement unless `isProvisional`. */
export function selectStorableValues(
  row: ContextRow,
  values: Partial<ContextValues>,
  isProvisional: boolean,
): Partial<ContextValues> {
  const fields = listFields(values).filter(
    (field) => values[field] !== null && (isProvisional || row[field] === null),
  );
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** Returns `row` with `values` and its new list of missing fields, or null if nothing differs. */
export function applyRowValues(
  row: ContextRow,
  values: Partial<ContextValues>,
  scope: FieldScope,
  now: Instant,
): ContextRow | null {
  const updatedRow = { ...row, ...values };
  updatedRow.missing = listMissingFields(updatedRow, scope);
  if (!isAttackSnapshot(row)) {
    updatedRow.capturedAt = now;
  }
  const hasChanged =
    listFields(values).some((field) => values[field] !== row[field]) ||
    updatedRow.missing.length !== row.missing.length;
  return hasChanged ? updatedRow : null;
}
