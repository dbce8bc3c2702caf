export type ImportFileErrorCode =
  | 'TooLarge'
  | 'TooManyRows'
  | 'UnsupportedType'
  | 'UnreadableWorkbook'
  | 'NotUtf8'
  | 'UnclosedQuote'
  | 'NoHeader'
  | 'NoRows'
  | 'SeveralSheets'
  | 'MissingColumns'
  | 'DuplicateColumns';

/** A fault of a whole file. `detail` is the limit, the row number or the names that it concerns. */
export class ImportFileError extends Error {
  readonly code: ImportFileErrorCode;
  readonly detail: string | number;

  constructor(code: ImportFileErrorCode, detail: string | number = '') {
    super(`${code} ${detail}`.trim());
    this.name = 'ImportFileError';
    this.code = code;
    this.detail = detail;
  }
}
