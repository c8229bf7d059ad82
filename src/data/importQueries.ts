import type { AttackSpan } from '../domain/csvImport/duplicates';
import type { SqlConnection } from '../types/database';

export function listAttackSpans(connection: SqlConnection): Promise<AttackSpan[]> {
  return connection.selectRows<AttackSpan>('SELECT startAt, endAt FROM attacks');
}
