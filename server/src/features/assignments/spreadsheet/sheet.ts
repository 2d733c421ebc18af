import { ERROR_MESSAGES, type ErrorCode } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { ApiError } from '../../../core/api-error';

/** The allowance for title, header, empty and totals rows. */
export const MAX_NON_DATA_ROWS = 100;
export const MAX_SHEET_ROWS = LIMITS.spreadsheetRows + MAX_NON_DATA_ROWS;

export interface SheetRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed text; a date cell is `YYYY-MM-DD`. */
  cells: string[];
  hasUnbalancedQuote?: boolean;
}

export interface Sheet {
  /** Null for CSV. */
  name: string | null;
  rows: SheetRow[];
}

/** Rejects the whole upload, with the cause as the error of its `file` field. */
export function createSpreadsheetError(code: Extract<ErrorCode, `spreadsheet_${string}`>): ApiError {
  return new ApiError('validation_failed', { file: ERROR_MESSAGES[code] });
}
