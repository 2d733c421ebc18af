import { z } from 'zod';
import { DOCUMENT_CATEGORIES } from '../catalogues/document-types';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import {
  areDatesOrdered,
  createIntegerField,
  idField,
  lineField,
  optionalDateField,
  optionalLineField,
  requiredLineField,
  requireValidFields,
  timestampField,
  allowNullAsEmpty,
} from './fields';

export const DEFAULT_ALERT_LEAD_DAYS = 60;

const documentShape = {
  category: z.enum(DOCUMENT_CATEGORIES, ERROR_MESSAGES.invalid_value),
  type: requiredLineField,
  title: requiredLineField,
  number: allowNullAsEmpty(lineField),
  issuer: optionalLineField,
  issueDate: optionalDateField,
  expiryDate: optionalDateField,
  alertLeadDays: createIntegerField(0, LIMITS.alertLeadDays, ERROR_MESSAGES.invalid_alert_lead),
  /** The document that this one renews. It may not have synced yet, or may have been deleted. */
  replacesId: idField.nullable(),
  /** Archived by hand. A renewed document is archived by its successor; see `partitionByArchived`. */
  isArchived: z.boolean(ERROR_MESSAGES.invalid_value),
};

/** A whole document as the form holds it. The server also checks the merged result of an update with it. */
export const documentFieldsSchema = z
  .object({
    ...documentShape,
    number: documentShape.number.default(''),
    issuer: documentShape.issuer.default(null),
    issueDate: documentShape.issueDate.default(null),
    expiryDate: documentShape.expiryDate.default(null),
    alertLeadDays: documentShape.alertLeadDays.default(DEFAULT_ALERT_LEAD_DAYS),
    replacesId: documentShape.replacesId.default(null),
    isArchived: documentShape.isArchived.default(false),
  })
  .refine(({ issueDate, expiryDate }) => areDatesOrdered(issueDate, expiryDate), {
    when: requireValidFields('issueDate', 'expiryDate'),
    path: ['expiryDate'],
    error: ERROR_MESSAGES.expiry_before_issue,
  });
export type DocumentFormValues = z.input<typeof documentFieldsSchema>;
export type DocumentFields = z.output<typeof documentFieldsSchema>;

export const documentCreateSchema = documentFieldsSchema.safeExtend({ id: idField.optional() });
export type DocumentCreate = z.output<typeof documentCreateSchema>;

export const documentUpdateSchema = z.object({ ...documentShape, updatedAt: timestampField }).partial();
export type DocumentUpdate = z.output<typeof documentUpdateSchema>;

export const documentPackSchema = z.object({
  documentIds: z
    .array(idField)
    .min(1, ERROR_MESSAGES.required)
    .max(LIMITS.documentsPerSeafarer, ERROR_MESSAGES.document_limit),
});

export const pageOrderSchema = z.object({ pageIds: z.array(idField) });

export const uploadMetadataSchema = z.object({
  documentId: idField,
  pageId: idField,
  sha256: z.string().regex(/^[0-9a-f]{64}$/, ERROR_MESSAGES.invalid_value),
});
export type UploadMetadata = z.output<typeof uploadMetadataSchema>;

export const storedFileSchema = z.object({
  id: z.uuid(),
  url: z.string(),
  thumbnailUrl: z.string(),
  contentType: z.enum(['image/jpeg', 'application/pdf']),
  byteSize: z.int(),
});
export type StoredFile = z.output<typeof storedFileSchema>;

export const documentSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  category: z.enum(DOCUMENT_CATEGORIES),
  type: z.string(),
  title: z.string(),
  number: z.string(),
  issuer: z.string().nullable(),
  issueDate: z.iso.date().nullable(),
  expiryDate: z.iso.date().nullable(),
  alertLeadDays: z.int(),
  replacesId: z.uuid().nullable(),
  isArchived: z.boolean(),
  imageUrl: z.string().nullable(),
  pages: z.array(storedFileSchema),
  updatedAt: z.iso.datetime(),
});
export type DocumentRecord = z.output<typeof documentSchema>;
