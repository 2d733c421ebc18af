import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../../core/api-error';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { createSpreadsheetError, type Sheet } from './sheet';

export async function readSpreadsheet(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length === 0) throw new ApiError('file_missing');
  const fileType = await fileTypeFromBuffer(bytes).catch(() => {
    throw new ApiError('file_corrupt');
  });
  const extension = fileType?.ext;
  if (extension === 'xlsx' || extension === 'xlsm' || extension === 'zip') return readXlsx(bytes);
  // CFB is the container of both .xls and password-protected .xlsx.
  if (extension === 'cfb' || extension === 'ods')
    throw createSpreadsheetError('spreadsheet_format_unsupported');
  return readCsv(bytes);
}
