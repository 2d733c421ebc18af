import { expect, test } from 'vitest';
import { applyToJob, createHiringHelpers, postJob } from '../../../test-support/hiring';
import { setUpTestServer } from '../../../test-support/test-server';

const hiring = createHiringHelpers(await setUpTestServer());

test("an automatic notice changes neither the order nor the previews of the company's inbox", async () => {
  const staff = await hiring.registerCompany();
  const applicant = await hiring.addMember(staff);
  const otherMember = await hiring.addMember(staff);
  await staff.post(`/api/company/seafarers/${applicant.user.id}/messages`, {
    category: 'general',
    body: 'Older',
  });
  await staff.post(`/api/company/seafarers/${otherMember.user.id}/messages`, {
    category: 'general',
    body: 'Newer',
  });
  const application = await applyToJob(applicant, await postJob(staff));
  await staff.post('/api/company/applications/decisions', { ids: [application.id], step: 'shortlist' });

  const { body } = await staff.get('/api/company/threads');
  expect(body.items.map(({ lastMessage }) => lastMessage.body)).toEqual(['Newer', 'Older']);
});
