import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test-support/test-server';

const { registerSeafarer } = await setUpTestServer();

test('a new seafarer has one active membership, in the default account', async () => {
  const [seafarer] = await Promise.all([registerSeafarer(), registerSeafarer()]);
  expect((await seafarer.get('/api/memberships')).body.items).toMatchObject([
    { userId: seafarer.user.id, accountName: 'Berthbook Community', isDefault: true, status: 'active' },
  ]);
});
