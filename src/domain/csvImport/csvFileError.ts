type CsvFileErrorReason = 'notUtf8' | 'unbalancedQuote' | 'noRows';

/** A fault that makes a whole CSV file unreadable. */
export class CsvFileError extends Error {
  constructor(
    readonly reason: CsvFileErrorReason,
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
    this.name = 'CsvFileError';
  }
}
