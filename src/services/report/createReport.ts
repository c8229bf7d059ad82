import type { ReportOptions } from '../../domain/report/options';
import { computeReportData, type ReportData } from '../../domain/report/reportData';
import { renderReport } from '../../report/renderReport';
import type { Dependencies } from '../../types/dependencies';
import type { PrintableDocument } from '../../types/printer';
import { loadAnalysisInput } from '../analysis/loadAnalysis';

export async function loadReportData(
  dependencies: Dependencies,
  options: ReportOptions,
): Promise<ReportData> {
  return computeReportData(await loadAnalysisInput(dependencies, options.periodDayCount), options);
}

/** Builds the report in memory. No file exists until `shareReport` is called. */
export async function createReport(
  dependencies: Dependencies,
  options: ReportOptions,
): Promise<PrintableDocument> {
  const data = await loadReportData(dependencies, options);
  return renderReport(data, { ...dependencies.device.getLocale(), language: options.language });
}
