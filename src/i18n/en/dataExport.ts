export const dataExport = {
  content: 'One zip file with',
  csv: {
    label: 'Spreadsheets (CSV)',
    description: 'Attacks, intakes, treatments, habits and context, for Excel, Numbers or Sheets.',
  },
  json: {
    label: 'The whole journal (JSON)',
    description: 'For other software. Accalmie can also restore from it.',
  },
  warning: {
    title: 'An export is not encrypted',
    message: 'Anyone who gets the file can read your journal. It does not hold your position.',
  },
  action: 'Export and share',
  progress: 'Preparing the export…',
  failed: 'The export could not be made',
};
