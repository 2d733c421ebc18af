import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Membership } from '@berthbook/domain/schemas/membership';
import type { HttpClient } from '../http-client';

export interface HiringApi {
  listMemberships: () => Promise<ListPage<Membership>>;
}

export function createHiringApi({ requestJson }: HttpClient): HiringApi {
  return {
    listMemberships: () => requestJson('GET', '/memberships'),
  };
}
