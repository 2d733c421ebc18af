import { randomUUID } from 'node:crypto';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { GIBIBYTE, LIMITS } from '@berthbook/domain/limits';
import { expect } from '@playwright/test';
import { RATE_LIMITS } from '../../server/src/core/rate-limiter';
import { executeSql } from '../../server/test-support/execute-sql';
import { buildAssignment, buildDocument, createImage, createPdf } from '../../server/test-support/fixtures';
import { buildErrorResponse } from '../../server/test-support/test-client';
import { buildWorkbook } from '../../server/test-support/workbook';
import { test } from './limit-fixtures';
import { createNoiseImage } from './numbered-scans';

const EXCESS_FACTOR = 5;
const EXCESS_COUNT = 20;
const PREVIEW_PATH = '/api/assignments/import/preview';
const HEADER_CELLS = ['Company', 'Rank', 'Vessel', 'Type', 'From', 'To'];
const ROW_CELLS = ['Example Lines', 'Master', 'Sample Star', 'VLCC', '2020-01-01', '2020-02-01'];

const buildSpreadsheetError = (code) =>
  buildErrorResponse(422, 'validation_failed', { file: ERROR_MESSAGES[code] });
const createPaddedPdf = (byteCount) => createPdf(' '.repeat(byteCount - createPdf().length));
const createEmail = () => `${randomUUID()}@example.com`;

function buildCsv(rowCount, rowBytes = 0) {
  return Buffer.from(
    `${HEADER_CELLS.join()}\n${`${ROW_CELLS.join().padEnd(rowBytes - 1)}\n`.repeat(rowCount)}`,
  );
}

/** Has the maximum row count, and a column of filler text that brings it to just under `unpackedBytes`. */
function buildPaddedWorkbook(unpackedBytes) {
  const rowBytes = Math.floor(unpackedBytes / LIMITS.spreadsheetRows) - 1;
  const rows = Array.from({ length: LIMITS.spreadsheetRows }, (_, rowIndex) => {
    const cells = [...(rowIndex === 0 ? HEADER_CELLS : ROW_CELLS), '#'].map(
      (text, index) => `<c r="${'ABCDEFG'[index]}${rowIndex + 1}" t="str"><v>${text}</v></c>`,
    );
    const rowXml = `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    return rowXml.replace('#', 'x'.repeat(rowBytes - rowXml.length));
  });
  return buildWorkbook(rows.join(''));
}

/** Sends all requests concurrently, and expects exactly those beyond `allowedCount` to fail with `errorCode`. */
async function expectCountLimit(allowedCount, errorCode, sendRequest, allowedOutcome = 'accepted') {
  const responses = await Promise.all(
    Array.from({ length: allowedCount + EXCESS_COUNT }, () => sendRequest()),
  );
  const countsByOutcome = {};
  for (const { status, body } of responses) {
    const outcome = status < 300 ? 'accepted' : body.error.code;
    countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
  }
  expect(countsByOutcome).toEqual({ [allowedOutcome]: allowedCount, [errorCode]: EXCESS_COUNT });
}

/** Inserts rows without stored bytes. `byte_size` is a 32-bit column, hence one row per gibibyte. */
async function fillQuota(server, ownerColumn, ownerId, totalBytes) {
  for (let remainingBytes = totalBytes; remainingBytes > 0; remainingBytes -= GIBIBYTE) {
    await executeSql(
      server.databaseUrl,
      `insert into files (id, ${ownerColumn}, content_type, byte_size) values ($1, $2, 'application/pdf', $3)`,
      [randomUUID(), ownerId, Math.min(remainingBytes, GIBIBYTE)],
    );
  }
}

test('bytes per file', async ({ document }) => {
  expect((await document.addPage(createPaddedPdf(LIMITS.fileBytes))).status).toBe(200);
  for (const byteCount of [LIMITS.fileBytes + 1, LIMITS.fileBytes * EXCESS_FACTOR])
    expect(await document.addPage(createPaddedPdf(byteCount))).toMatchObject(
      buildErrorResponse(413, 'file_too_large'),
    );
});

for (const [format, progressive] of [
  ['jpeg', false],
  ['jpeg', true],
  ['png', false],
  ['png', true],
]) {
  test(`pixels per ${progressive ? 'progressive' : 'sequential'} ${format} image`, async ({ document }) => {
    const edgePixels = Math.sqrt(LIMITS.imagePixels);
    const [largestImage, oversizedImage] = await Promise.all(
      [edgePixels, edgePixels * 1.5].map((width) =>
        createImage(width, edgePixels).toFormat(format, { progressive }).toBuffer(),
      ),
    );
    const responses = await Promise.all([largestImage, largestImage].map(document.addPage));
    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await document.addPage(oversizedImage)).toMatchObject(buildErrorResponse(422, 'image_too_large'));
  });
}

test('documents per seafarer', async ({ seafarer }) => {
  await expectCountLimit(LIMITS.documentsPerSeafarer, 'document_limit', () =>
    seafarer.post('/api/documents', buildDocument()),
  );
});

test('pages per document', async ({ document }) => {
  const image = await createImage().toBuffer();
  await expectCountLimit(LIMITS.pagesPerDocument, 'page_limit', () => document.addPage(image));
});

test('assignments per seafarer', async ({ seafarer }) => {
  const buildRow = () => buildAssignment({ vesselName: randomUUID() });
  await seafarer.post('/api/assignments/import', {
    rows: Array.from({ length: LIMITS.assignmentsPerSeafarer - 1 }, buildRow),
  });
  await expectCountLimit(1, 'assignment_limit', () => seafarer.post('/api/assignments', buildRow()));
});

test('stored bytes per seafarer', async ({ server, seafarer, document }) => {
  await fillQuota(server, 'owner_user_id', seafarer.id, LIMITS.storageBytesPerSeafarer - createPdf().length);
  await expectCountLimit(1, 'storage_limit', () => document.addPage(createPdf()));
});

test('attachment bytes per company', async ({ server, company }) => {
  await fillQuota(
    server,
    'owner_account_id',
    company.id,
    LIMITS.attachmentBytesPerCompany - createPdf().length,
  );
  await expectCountLimit(1, 'attachment_limit', () =>
    company.postFile('/api/company/attachments', createPdf()),
  );
});

test('bytes per document pack', async ({ seafarer, document }) => {
  const image = await createNoiseImage(2000, 2000).jpeg().toBuffer();
  const addPages = (length) => Promise.all(Array.from({ length }, () => document.addPage(image)));
  const requestPack = () => seafarer.post('/api/documents/pack', { documentIds: [document.id] });
  const [{ byteSize }] = (await document.addPage(image)).body.pages;
  const maxPageCount = Math.floor(LIMITS.documentPackBytes / byteSize);

  await addPages(maxPageCount - 1);
  const { status, body } = await requestPack();
  expect(status).toBe(200);
  expect(body.length).toBeGreaterThan(LIMITS.documentPackBytes - byteSize);
  await addPages(LIMITS.pagesPerDocument - maxPageCount);
  expect(await requestPack()).toMatchObject(buildErrorResponse(413, 'pack_too_large'));
});

test('bytes per JSON body', async ({ seafarer }) => {
  const postPadded = (byteCount) =>
    seafarer.postRaw('/api/documents', 'application/json', JSON.stringify(buildDocument()).padEnd(byteCount));
  expect((await postPadded(LIMITS.jsonBodyBytes)).status).toBe(201);
  expect(await postPadded(LIMITS.jsonBodyBytes * EXCESS_FACTOR)).toMatchObject(
    buildErrorResponse(413, 'body_too_large'),
  );
});

test('characters per message', async ({ seafarer, company }) => {
  const { joinCode } = (await company.get('/api/company')).body;
  const { body: membership } = await seafarer.post('/api/memberships', { joinCode });
  await company.post(`/api/company/memberships/${membership.id}/activate`);
  const postMessage = (length) =>
    company.post(`/api/company/seafarers/${seafarer.id}/messages`, {
      category: 'general',
      body: 'ї'.repeat(length),
    });
  expect((await postMessage(LIMITS.messageLength)).status).toBe(201);
  expect(await postMessage(LIMITS.messageLength * EXCESS_FACTOR)).toMatchObject(
    buildErrorResponse(422, 'validation_failed', { body: ERROR_MESSAGES.message_too_long }),
  );
});

for (const [name, errorCode, buildFile] of [
  ['rows', 'spreadsheet_row_limit', (factor) => buildCsv(LIMITS.spreadsheetRows * factor)],
  [
    'bytes',
    'spreadsheet_too_large',
    (factor) => buildCsv((LIMITS.spreadsheetBytes / 1024 - 1) * factor, 1024),
  ],
  [
    'unpacked bytes',
    'spreadsheet_too_large',
    (factor) => buildPaddedWorkbook(LIMITS.spreadsheetUnpackedBytes * factor),
  ],
]) {
  let largestFile, oversizedFile;
  // Zipping blocks the event loop. Between requests, that would leave `fetch` with expired keep-alive connections.
  test.beforeAll(() => {
    [largestFile, oversizedFile] = [1, EXCESS_FACTOR].map(buildFile);
  });

  test(`${name} per spreadsheet`, async ({ seafarer }) => {
    expect((await seafarer.postFile(PREVIEW_PATH, largestFile)).status).toBe(200);
    expect(await seafarer.postFile(PREVIEW_PATH, oversizedFile)).toMatchObject(
      buildSpreadsheetError(errorCode),
    );
  });
}

test('failed sign-ins per account', async ({ seafarer }) => {
  const signIn = () =>
    seafarer.post('/api/auth/login', { email: seafarer.email, password: 'wrong password' });
  await expectCountLimit(
    RATE_LIMITS.loginFailuresPerAccount.maxAttempts,
    'rate_limited',
    signIn,
    'invalid_credentials',
  );
});

test('reset codes per account', async ({ seafarer }) => {
  await expectCountLimit(RATE_LIMITS.resetRequestsPerAccount.maxAttempts, 'rate_limited', () =>
    seafarer.post('/api/auth/forgot', { email: seafarer.email }),
  );
});

test('join codes per account', async ({ seafarer }) => {
  const requestMembership = () => seafarer.post('/api/memberships', { joinCode: 'ABCDEFGH' });
  await expectCountLimit(
    RATE_LIMITS.joinCodesPerAccount.maxAttempts,
    'rate_limited',
    requestMembership,
    'join_code_unknown',
  );
});

test('staff invitations per company', async ({ company }) => {
  await expectCountLimit(RATE_LIMITS.staffInvitationsPerCompany.maxAttempts, 'rate_limited', () =>
    company.post('/api/company/staff-invitations', { email: createEmail(), role: 'recruiter' }),
  );
});

test('crew invitations per day', async ({ company }) => {
  await expectCountLimit(1, 'invitation_limit', () =>
    company.post('/api/company/crew-invitations', {
      emails: Array.from({ length: LIMITS.crewInvitationsPerDay }, createEmail),
    }),
  );
});

test('authentication requests per address', async ({ server, seafarer }) => {
  const setAttemptCount = (count) =>
    executeSql(
      server.databaseUrl,
      `update rate_limits set points = $1 where key like 'authRequestsPerAddress:%'`,
      [count],
    );
  await setAttemptCount(RATE_LIMITS.authRequestsPerAddress.maxAttempts - 1);
  await expectCountLimit(1, 'rate_limited', () =>
    seafarer.post('/api/auth/forgot', { email: createEmail() }),
  );
  await setAttemptCount(0);
});
