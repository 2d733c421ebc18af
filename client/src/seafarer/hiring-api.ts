import type { Membership } from '@berthbook/domain/schemas/membership';
import type { HttpClient, VersionedList } from '../http-client';

export interface HiringApi {
  listMemberships: (previousList?: VersionedList<Membership>) => Promise<VersionedList<Membership>>;
}

export function createHiringApi({ requestList }: HttpClient): HiringApi {
  return {
    listMemberships: (previousList) => requestList('/memberships', previousList),
  };
}
