import { getSettings, updateSettings } from '../../data/settingsRepository';
import { getNow, getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';

/** Starts the journal today. A second acceptance, as after a restore, changes nothing. */
export function acceptDisclaimer({ database, clock }: Dependencies): Promise<void> {
  return database.runTransaction(async (connection) => {
    const { disclaimerAcceptedAt } = await getSettings(connection);
    if (disclaimerAcceptedAt === null) {
      await updateSettings(connection, {
        disclaimerAcceptedAt: getNow(clock),
        journalStartDate: getToday(clock),
      });
    }
  });
}
