import { randomUUID } from 'node:crypto';
import { assignmentFieldsSchema, type AssignmentCreate } from '@berthbook/domain/schemas/assignment';
import { documentFieldsSchema, type DocumentCreate } from '@berthbook/domain/schemas/document';
import sharp, { type Sharp } from 'sharp';

export function buildDocument(overrides: object = {}): DocumentCreate {
  const fields = documentFieldsSchema.parse({
    category: 'travel',
    type: 'Passport',
    title: 'Passport',
    issueDate: '2024-02-29',
    expiryDate: '2034-02-28',
  });
  return { id: randomUUID(), ...fields, ...overrides };
}

export function buildAssignment(overrides: object = {}): AssignmentCreate {
  const fields = assignmentFieldsSchema.parse({
    vesselName: 'MV Example',
    vesselType: 'VLCC',
    rank: 'C/O',
    company: 'Example Shipping',
    signOn: '2024-01-01',
    signOff: '2024-01-10',
  });
  return { id: randomUUID(), ...fields, ...overrides };
}

export function createImage(width = 60, height = 40): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } }).jpeg();
}

/** A PDF with one red page of 200 by 100 points. */
export function createPdf(trailerEntries = ''): Buffer {
  const content = '1 0 0 rg 0 0 200 100 re f';
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
    '3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]/Contents 4 0 R>> endobj',
    `4 0 obj <</Length ${content.length}>> stream\n${content}\nendstream endobj`,
    `trailer <</Root 1 0 R${trailerEntries}>>`,
    '%%EOF\n',
  ];
  return Buffer.from(lines.join('\n'));
}

export function createEncryptedPdf(): Buffer {
  const hash = 'ab'.repeat(32);
  return createPdf(`/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${hash}>/U<${hash}>>>`);
}

export async function buildImageForm(): Promise<FormData> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(await createImage().toBuffer())]), 'scan.jpg');
  return form;
}
