import { attackTable } from '../../data/attackRepository';
import { listAttackSpans } from '../../data/importQueries';
import { intakeTable } from '../../data/intakeRepository';
import { listMedications, medicationTable } from '../../data/medicationRepository';
import { updateSettings } from '../../data/settingsRepository';
import { getTracking, replaceUntrackedRanges } from '../../data/trackingRepository';
import { createAttackRecords } from '../../domain/csvImport/attackRecords';
import { excludeDuplicates } from '../../domain/csvImport/duplicates';
import {
  createMedicationRecords,
  type MedicationAnswers,
} from '../../domain/csvImport/medicationRecords';
import { applyImportToTracking, getImportedRange } from '../../domain/csvImport/tracking';
import { getNow, getToday } from '../../domain/instants';
import type { ImportedAttack } from '../../types/csvImport';
import type { Dependencies } from '../../types/dependencies';

const BATCH_SIZE = 150;

export interface ImportRequest {
  attacks: ImportedAttack[];
  medicationAnswers: MedicationAnswers;
  /** Counts the days that `attacks` span as tracked, and moves `journalStartDate` if needed. */
  shouldTrackRange: boolean;
}

/** Adds the attacks that the journal lacks, in one transaction, and returns their count. */
export function saveImport(
  { database, clock, random }: Dependencies,
  { attacks, medicationAnswers, shouldTrackRange }: ImportRequest,
  onProgress?: (ratio: number) => void,
): Promise<number> {
  return database.runTransaction(async (connection) => {
    // The journal may have changed since the preview.
    const { newAttacks } = excludeDuplicates(attacks, await listAttackSpans(connection));
    const range = getImportedRange(newAttacks, getNow(clock));
    if (range === null) {
      return 0;
    }

    const { newMedications, medicationIdsByName } = createMedicationRecords(
      newAttacks,
      await listMedications(connection),
      medicationAnswers,
      random.createId,
    );
    await medicationTable.insertRows(connection, newMedications);

    for (let startIndex = 0; startIndex < newAttacks.length; startIndex += BATCH_SIZE) {
      onProgress?.(startIndex / newAttacks.length);
      const records = newAttacks
        .slice(startIndex, startIndex + BATCH_SIZE)
        .map((attack) => createAttackRecords(attack, medicationIdsByName, random.createId));
      await attackTable.insertRows(
        connection,
        records.map(({ attack }) => attack),
      );
      await intakeTable.insertRows(
        connection,
        records.flatMap(({ intakes }) => intakes),
      );
    }

    const { journalStartDate, untrackedRanges } = applyImportToTracking(
      await getTracking(connection, getToday(clock)),
      range,
      shouldTrackRange,
    );
    await updateSettings(connection, { journalStartDate });
    await replaceUntrackedRanges(connection, untrackedRanges);
    return newAttacks.length;
  });
}
