import { COUNTRIES } from '@berthbook/domain/catalogues/countries';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { shiftByDays, toIsoDate } from '@berthbook/domain/dates/iso-date';
import { findCurrentShip } from '@berthbook/domain/rules/current-ship';
import { partitionByArchived } from '@berthbook/domain/rules/document-archive';
import {
  findCoveringDocument,
  indexDocumentsByType,
  listCoverageOptions,
} from '@berthbook/domain/rules/document-coverage';
import { compareByExpiry } from '@berthbook/domain/rules/document-status';
import { collectFitFacts, createFitChecker, listGaps } from '@berthbook/domain/rules/job-fit';
import { UNBOUNDED_END_DATE } from '@berthbook/domain/rules/service-spans';
import { compareStrings, toSearchKey } from '@berthbook/domain/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createHiringHelpers, postJob } from '../../../test-support/hiring';
import { createArbitraries } from '../../../test-support/random-records';
import { setUpTestServer } from '../../../test-support/test-server';

const SEED = 2027;
const MEMBER_COUNT = 40;

const today = toIsoDate(new Date());
const arbitraries = createArbitraries(today);
const { registerCompany, addMember } = createHiringHelpers(await setUpTestServer());
const admin = await registerCompany();

async function storeMember(record) {
  const member = await addMember(admin);
  await member.put('/api/profile', record.profile);
  for (const document of record.documents) await member.post('/api/documents', document);
  for (const assignment of record.assignments) await member.post('/api/assignments', assignment);
  const ship = findCurrentShip(record.assignments, today);
  return {
    ...record,
    ...record.profile,
    userId: member.user.id,
    membershipId: member.membershipId,
    acceptedBerths: [],
    ship,
  };
}

const members = await Promise.all(
  fc.sample(arbitraries.record, { seed: SEED, numRuns: MEMBER_COUNT }).map(storeMember),
);

async function listAllPages(path, query = {}) {
  const { items, nextCursor: cursor } = (await admin.get(`/api/company${path}?${new URLSearchParams(query)}`))
    .body;
  return cursor ? [...items, ...(await listAllPages(path, { ...query, cursor }))] : items;
}

function computeGaps(member, job) {
  return listGaps(createFitChecker(job, today)(collectFitFacts(member, job, today)));
}

function holdsDocument({ documents }, { documentType, documentValidUntil = today }) {
  const documentsByKey = indexDocumentsByType(partitionByArchived(documents).current);
  const document = findCoveringDocument(listCoverageOptions(documentType), documentsByKey);
  return document && (document.expiryDate ?? UNBOUNDED_END_DATE) >= documentValidUntil;
}

function matchesQuery(member, query) {
  const { rank, nationality, presence, vesselName, availableBy, documentType, vesselType } = query;
  const job = {
    rank: member.rank,
    vesselType: vesselType ?? '',
    joiningDate: availableBy ?? null,
    durationMonths: null,
    requirements: { ...query, documents: [] },
  };
  const isRequested = ({ requiredMonths }) => availableBy || requiredMonths;
  return (
    !computeGaps(member, job).some(isRequested) &&
    (!rank || RANKS.resolveKey(rank) === RANKS.resolveKey(member.rank)) &&
    (!nationality || COUNTRIES.resolveKey(nationality) === COUNTRIES.resolveKey(member.nationality)) &&
    (!presence || presence === (member.ship ? 'onBoard' : 'ashore')) &&
    (!vesselName || toSearchKey(vesselName) === toSearchKey(member.ship?.assignment.vesselName ?? '')) &&
    (!vesselType || collectFitFacts(member, job, today).servedDaysOnVesselType > 0) &&
    (!documentType || holdsDocument(member, query))
  );
}

/** Drops `recordId`, because either of two documents with the same expiry date may be named. */
function normalizeGaps(gaps) {
  return gaps.map(({ recordId, ...gap }) => JSON.stringify(gap)).sort();
}

const listUserIds = (items) => items.map(({ userId }) => userId).sort();

test('candidates have the gaps that the fit rule finds in each whole record', async () => {
  const property = fc.asyncProperty(arbitraries.job, async (job) => {
    const candidates = await listAllPages(`/jobs/${(await postJob(admin, job)).id}/candidates`);
    const expected = members
      .filter(({ rank }) => RANKS.resolveKey(rank) === RANKS.resolveKey(job.rank))
      .map((member) => [member.userId, normalizeGaps(computeGaps(member, job))]);
    expect(new Map(candidates.map(({ userId, gaps }) => [userId, normalizeGaps(gaps)]))).toEqual(
      new Map(expected),
    );
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test('filters select the members that the domain rules select', async () => {
  const property = fc.asyncProperty(arbitraries.query, async (query) => {
    const expected = members.filter((member) => matchesQuery(member, query));
    expect(listUserIds(await listAllPages('/seafarers', query))).toEqual(listUserIds(expected));
  });
  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('the due-off board lists each current ship by sign-off date', async () => {
  const getSortKey = ({ ship, membershipId }) => (ship.signOffDate ?? UNBOUNDED_END_DATE) + membershipId;
  const expected = members
    .filter(({ ship }) => ship)
    .sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)))
    .map(({ userId, ship: { assignment, limitDate, ...stay } }) => ({
      userId,
      currentShip: { ...stay, vesselName: assignment.vesselName },
    }));
  expect(await listAllPages('/boards/due-off')).toMatchObject(expected);
});

test.each([{ days: 30 }, { days: 60, vesselName: 'example dawn' }, { days: 90 }])(
  'the expiring board for %j lists current documents by expiry date',
  async (query) => {
    const expected = members
      .filter((member) => matchesQuery(member, query))
      .flatMap(({ documents }) => partitionByArchived(documents).current)
      .filter(({ expiryDate }) => expiryDate && expiryDate <= shiftByDays(today, query.days))
      .sort((first, second) => compareByExpiry(first, second) || compareStrings(first.id, second.id))
      .map(({ id, expiryDate }) => ({ id, expiryDate }));
    expect(await listAllPages('/boards/expiring', query)).toMatchObject(expected);
  },
);
