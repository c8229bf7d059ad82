export const reportScreen = {
  introduction:
    'A PDF for your appointment. Its first page sums up your attacks and treatments, and the next ones give the details.',
  language: 'Language of the report',
  patientName: 'Your name (optional)',
  contentCard: 'What to include',
  includesCycle: { label: 'Cycle', description: 'Period dates and links with the cycle' },
  includesHabits: { label: 'Habits', description: 'Their names and their links with attacks' },
  includesAppendix: { label: 'List of attacks', description: 'One line per attack, at the end' },
  includesNotes: {
    label: 'Your notes',
    description: 'Word for word, even where they mention your cycle or a habit',
  },
  privacy: 'The report is made on this phone. Nothing is sent until you share it.',
  createReport: 'Preview the report',
  preview: 'Preview',
  previewLabel: 'Report preview',
  zoomHint: 'Pinch to zoom',
  share: 'Share the PDF',
  preparing: 'Preparing the PDF…',
  shareFailed: 'The PDF could not be shared. Try again.',
};
