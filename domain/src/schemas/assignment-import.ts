import { z } from 'zod';
import { ERROR_MESSAGES } from '../errors';
import { LIMITS } from '../limits';
import { assignmentFieldsSchema, assignmentSchema } from './assignment';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const importOptionsSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS, ERROR_MESSAGES.invalid_value).optional(),
});

const importProblemSchema = z.object({
  /** As the spreadsheet numbers it. */
  rowNumber: z.int(),
  /** The column's header and the cell's text as they stand in the file. */
  column: z.string().nullable(),
  value: z.string().nullable(),
  message: z.string(),
});
export type ImportProblem = z.output<typeof importProblemSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(assignmentSchema.omit({ id: true, userId: true, updatedAt: true })),
  problems: z.array(importProblemSchema),
  /** How many of `rows` saving would skip, because they are stored already or repeat an earlier row. */
  duplicateCount: z.int(),
  /** A date from the file when its date order is unknown. Preview again with `dateOrder`. */
  ambiguousDate: z.string().nullable(),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importRequestSchema = z.object({
  rows: z.array(assignmentFieldsSchema).max(LIMITS.spreadsheetRows, ERROR_MESSAGES.assignment_limit),
});

export const importResultSchema = z.object({ createdCount: z.int(), duplicateCount: z.int() });
export type ImportResult = z.output<typeof importResultSchema>;
