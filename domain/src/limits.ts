export const MEBIBYTE = 1024 * 1024;
export const GIBIBYTE = 1024 * MEBIBYTE;

export const LIMITS = {
  fileBytes: 10 * MEBIBYTE,
  imagePixels: 100_000_000,
  jsonBodyBytes: MEBIBYTE,
  documentsPerSeafarer: 500,
  pagesPerDocument: 40,
  unfinishedUploadsPerSeafarer: 50,
  assignmentsPerSeafarer: 1000,
  storageBytesPerSeafarer: 2 * GIBIBYTE,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  lineLength: 120,
  descriptionLength: 500,
  summaryLength: 2000,
  languageCount: 20,
  alertLeadDays: 365,
  jobDescriptionLength: 4000,
  jobDurationMonths: 36,
  staffInvitationDays: 7,
  bulkItemCount: 200,
  listPageSize: 50,
  messageLength: 4000,
  codeLength: 6,
  codeMinutes: 10,
  deletionGraceDays: 30,
  documentPackBytes: 50 * MEBIBYTE,
  spreadsheetBytes: 2 * MEBIBYTE,
  spreadsheetUnpackedBytes: 20 * MEBIBYTE,
  spreadsheetRows: 5000,
  attachmentBytesPerCompany: 10 * GIBIBYTE,
} as const;

export const IMAGE_ENCODING = { maxEdgePixels: 3000, jpegQuality: 0.85, photoEdgePixels: 800 } as const;
