import { GIBIBYTE, LIMITS, MEBIBYTE } from './limits';

/** The English text of every API error and field error, by error code. */
export const ERROR_MESSAGES = {
  required: 'Fill this in.',
  invalid_value: 'This value is not accepted.',
  invalid_characters: 'Remove the hidden control characters from this text.',
  line_too_long: `Use ${LIMITS.lineLength} characters or fewer.`,
  description_too_long: `Use ${LIMITS.descriptionLength} characters or fewer.`,
  summary_too_long: `Use ${LIMITS.summaryLength} characters or fewer.`,
  invalid_date: 'Enter a real date, such as 14 Mar 2027.',
  ambiguous_date: 'Day and month could be read either way. Write the month in letters, such as 3 Apr 2027.',
  invalid_quantity: 'Enter a whole number from 1 to 999,999.',

  invalid_email: 'Enter an e-mail address, such as name@example.com.',
  email_taken: 'This e-mail address is already registered. Sign in instead.',
  password_too_short: `Use at least ${LIMITS.passwordMinLength} characters.`,
  password_too_long: `Use a password of ${LIMITS.passwordMaxLength} characters or fewer.`,
  password_too_common: 'This password is very common and easy to guess. Choose another.',
  terms_not_accepted: 'Accept the terms to continue.',
  invalid_credentials: 'The e-mail address or password is wrong.',

  wrong_password: 'This is not your current password.',
  invalid_code_format: `Enter the ${LIMITS.codeLength}-digit code from the e-mail.`,
  code_invalid: 'This code is wrong or has expired. Check it, or ask for a new one.',
  document_number_required: 'To show that this account is yours, enter the number of one of its documents.',
  document_number_wrong: 'No document in this account has this number.',

  invalid_phone: 'Enter the full number with its country code, such as +63 917 555 0100.',
  birth_date_in_future: 'The date of birth cannot be in the future.',
  too_many_languages: `List ${LIMITS.languageCount} languages or fewer.`,

  invalid_alert_lead: `Enter a number of days from 0 to ${LIMITS.alertLeadDays}.`,
  expiry_before_issue: 'The expiry date must be on or after the issue date.',
  document_limit: `You have reached the limit of ${LIMITS.documentsPerSeafarer} documents.`,
  page_limit: `A document holds at most ${LIMITS.pagesPerDocument} pages.`,

  invalid_imo_format: 'An IMO number has seven digits, such as IMO 9319466.',
  invalid_imo_check_digit: 'The check digit of this IMO number does not match. Look for a typing mistake.',
  sign_off_before_sign_on: 'Sign-off must be on or after sign-on.',
  open_assignment_exists:
    'Only one assignment can be without a sign-off date. Sign off the other ship first.',
  assignment_limit: `You have reached the limit of ${LIMITS.assignmentsPerSeafarer} assignments.`,

  file_missing: 'No file was sent, or the file is empty.',
  file_too_large: `This file is larger than ${LIMITS.fileBytes / MEBIBYTE} MB.`,
  file_type_unsupported: 'This file is not a JPEG, PNG, WebP, HEIC or PDF.',
  file_corrupt: 'This file is damaged or incomplete and cannot be read.',
  file_encrypted: 'This PDF is locked with a password. Use an unlocked copy.',
  image_required: 'Choose a picture: JPEG, PNG, WebP or HEIC.',
  image_too_large: `This image is larger than ${LIMITS.imagePixels / 1_000_000} megapixels.`,
  storage_limit: `Your scans have reached the limit of ${LIMITS.storageBytesPerSeafarer / GIBIBYTE} GB.`,
  upload_checksum_mismatch: 'This scan was damaged on the way. Send it again.',
  upload_incomplete: 'This scan has not arrived in full yet. Try again.',
  upload_offset_conflict: 'This scan is already being sent. Try again.',
  upload_limit: `${LIMITS.unfinishedUploadsPerSeafarer} scans are already partly sent. This one must wait for them.`,

  join_code_unknown: 'No company has this code. Check it with the company.',
  already_member: 'You have already joined this company.',
  already_requested: 'You have already asked to join this company.',
  default_account_required: 'The default account cannot be left.',
  status_changed: 'This has changed in the meantime and can no longer be done.',
  company_not_approved: 'Your company has to be approved before it can do this.',
  already_staff: 'This person is already on your staff.',
  last_admin: 'A company needs at least one admin. Make someone else an admin first.',
  invitation_invalid: 'This invitation has expired, has been used, or is for another e-mail address.',

  job_description_too_long: `Use ${LIMITS.jobDescriptionLength} characters or fewer for the description.`,
  invalid_duration: `Enter a number of months from 1 to ${LIMITS.jobDurationMonths}.`,
  invalid_pay: 'Enter a whole amount, such as 4,200.',
  invalid_currency: 'Enter a three-letter currency code, such as USD.',
  invalid_months: `Enter a number of months from 0 to ${LIMITS.requiredMonths}.`,
  too_many_requirements: `Ask for ${LIMITS.requiredDocuments} documents or fewer.`,
  invitation_limit: `A company can invite ${LIMITS.crewInvitationsPerDay} addresses a day.`,
  job_closed: 'This job is closed.',
  already_applied: 'You have already applied for this job.',

  message_too_long: `A message holds at most ${LIMITS.messageLength} characters.`,
  thread_read_only: 'This conversation is read-only.',
  attachment_limit: `Your company’s attachments have reached the limit of ${LIMITS.attachmentBytesPerCompany / GIBIBYTE} GB.`,

  pack_too_large: `A document pack holds at most ${LIMITS.documentPackBytes / MEBIBYTE} MB. Choose fewer documents.`,

  spreadsheet_too_large: `This spreadsheet is larger than ${LIMITS.spreadsheetBytes / MEBIBYTE} MB, or ${LIMITS.spreadsheetUnpackedBytes / MEBIBYTE} MB unpacked. Copy your sea service into a new file.`,
  spreadsheet_row_limit: `This spreadsheet has more than ${LIMITS.spreadsheetRows} rows, or cells far outside its table. Copy your sea service into a new file.`,
  spreadsheet_unreadable:
    'This is not an XLSX file or a CSV file in UTF-8. Open it in your spreadsheet app and save it as XLSX or “CSV UTF-8”.',
  spreadsheet_format_unsupported:
    'XLS, ODS and password-protected files cannot be read. Save a copy as XLSX or “CSV UTF-8”, without a password.',
  spreadsheet_header_missing:
    'No column headings were found. Use a CSV or XLSX file with these headings: Company, Rank, Vessel Name, Vessel Type, Signed On, Signed Off.',
  import_column_missing: 'This column is missing. Add it, or give its column this heading.',
  import_columns_conflict:
    'Another column gives a different value for this. Rename or remove one of the two.',
  import_date_order_mismatch:
    'Day and month are the other way round here. Write the month in letters, such as 14 Mar 2027.',
  import_power_not_kw: 'This is horsepower. Give the power in kW (1 BHP is about 0.746 kW).',
  import_power_column_skipped:
    'This column is left out, because it may be horsepower. Give engine power in a column headed “kW”.',
  import_sheet_skipped:
    'Only the first sheet with sea service is read. Save this sheet as its own file and import it next.',
  import_quote_unbalanced:
    'A quotation mark in this row has no partner, so rows below it may be missing too. Remove it.',
  import_surplus_cells:
    'This row has more cells than there are headings. Look for a comma or semicolon inside a value.',
  import_not_assignment: 'This row has only one cell filled in, so it is not read as an assignment.',
  import_differs_from_saved:
    'This ship and sign-on date are already saved with another rank or sign-off. Edit that assignment instead.',

  validation_failed: 'Some fields need correcting.',
  malformed_request: 'The request body could not be read.',
  body_too_large: `The request is larger than ${LIMITS.jsonBodyBytes / MEBIBYTE} MB.`,
  unauthorized: 'Sign in to continue.',
  forbidden: 'You are not allowed to do this.',
  not_found: 'This record was not found.',
  record_deleted: 'This record has been deleted.',
  id_conflict: 'This record was already saved with other details.',
  stale_update: 'This record was changed on another device.',
  rate_limited: 'Too many attempts. Try again later.',
  internal_error: 'Something went wrong on our side. Try again.',
  offline: "You're offline",
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** Messages by field path, such as `nextOfKin.phone`. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  error: { code: string; message: string; fields?: FieldErrors };
}

const codesByMessage = new Map<string, ErrorCode>(
  Object.entries(ERROR_MESSAGES).map(([code, message]) => [message, code as ErrorCode]),
);

/** Field errors travel as English text; the code is the key of their translation. */
export function findErrorCode(message: string): ErrorCode | undefined {
  return codesByMessage.get(message);
}
