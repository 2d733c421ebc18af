import { expect, test } from 'vitest';
import { generateMembers } from './generate-members';
import { createRandom } from './random';

const size = { memberCount: 100, documentsPerMember: 30, assignmentsPerMember: 3 };
const members = [...generateMembers(createRandom(1), size, '2027-03-14')];

test('gives each member the requested number of documents', () => {
  expect(new Set(members.map(({ documents }) => documents.length))).toEqual(new Set([30]));
});

test("gives an able seafarer no officer's certificate", () => {
  const types = members
    .filter(({ profile }) => profile.rank === 'Able Seafarer')
    .flatMap(({ documents }) => documents.map(({ type }) => type));
  expect(types).toContain('Able Seafarer Deck');
  expect(types.filter((type) => /CoC|GMDSS|ECDIS/.test(type))).toEqual([]);
});
