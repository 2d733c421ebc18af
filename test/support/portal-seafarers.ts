import { randomUUID } from 'node:crypto';
import type { Connection } from '@berthbook/client/http-client';
import { createSeafarerApi, type SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { assignmentFieldsSchema } from '@berthbook/domain/schemas/assignment';
import { documentFieldsSchema } from '@berthbook/domain/schemas/document';
import { createImageFile } from './image-files';
import type { ProductionServer } from './production-server';
import { getDateFromToday, PASSWORD } from './seafarer-app';

/** Registers through the API, and sends a join request when `joinCode` is given. */
export async function createSeafarer(
  { url: serverUrl }: ProductionServer,
  fullName: string,
  joinCode?: string,
): Promise<SeafarerApi & { connection: Connection }> {
  const { token } = await createSeafarerApi({ serverUrl }).registerUser({
    fullName,
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    termsAccepted: true,
  });
  const connection = { serverUrl, token };
  const api = createSeafarerApi(connection);
  if (joinCode) await api.requestMembership({ joinCode });
  return { ...api, connection };
}

/** Adds a scanned passport that expires in 30 days, and a finished assignment of 100 days. */
export async function addCareer(api: SeafarerApi): Promise<void> {
  const { id: documentId } = await api.createDocument(
    documentFieldsSchema.parse({
      category: 'travel',
      type: 'Passport',
      title: 'Passport',
      expiryDate: getDateFromToday(30),
    }),
  );
  const { buffer } = await createImageFile('certificate');
  await api.uploadPage({ documentId, file: new Blob([new Uint8Array(buffer)]) });
  await api.createAssignment(
    assignmentFieldsSchema.parse({
      vesselName: 'Sample Trader',
      vesselType: 'Bulk Carrier',
      rank: 'Third Officer',
      company: 'Example Lines',
      signOn: getDateFromToday(-109),
      signOff: getDateFromToday(-10),
    }),
  );
}
