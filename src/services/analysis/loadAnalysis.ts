import { readAnalysisInput } from '../../data/analysisQueries';
import type { Analysis, AnalysisInput } from '../../domain/analysis/analysisTypes';
import { computeAnalysis } from '../../domain/analysis/computeAnalysis';
import { getNow } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';

export function loadAnalysisInput(
  { database, clock }: Dependencies,
  periodDayCount: number,
): Promise<AnalysisInput> {
  return database.runQuery((connection) =>
    readAnalysisInput(connection, getNow(clock), periodDayCount),
  );
}

export async function loadAnalysis(
  dependencies: Dependencies,
  periodDayCount: number,
): Promise<Analysis> {
  return computeAnalysis(await loadAnalysisInput(dependencies, periodDayCount));
}
