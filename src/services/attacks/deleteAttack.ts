import { deleteAttackRow } from '../../data/attackRepository';
import { deleteIntakes, listAttackIntakes } from '../../data/intakeRepository';
import type { Dependencies } from '../../types/dependencies';

/** Intakes that are kept lose their attack and still count toward medication overuse. */
export function deleteAttack(
  { database }: Dependencies,
  attackId: string,
  { shouldDeleteIntakes }: { shouldDeleteIntakes: boolean },
): Promise<void> {
  return database.runTransaction(async (connection) => {
    if (shouldDeleteIntakes) {
      const intakes = await listAttackIntakes(connection, [attackId]);
      await deleteIntakes(
        connection,
        intakes.map(({ id }) => id),
      );
    }
    await deleteAttackRow(connection, attackId);
  });
}
