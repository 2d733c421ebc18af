import { COUNTRIES } from '@berthbook/domain/catalogues/countries';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { listCreditedVesselTypeKeys } from '@berthbook/domain/catalogues/vessel-types';
import { LIMITS } from '@berthbook/domain/limits';
import { toSearchKey } from '@berthbook/domain/text';
import type { profiles } from '../../db/schema';

type KeyedFields = Pick<typeof profiles.$inferInsert, 'fullName' | 'rank' | 'nationality'>;
type ProfileKeys = Record<'nameKey' | 'rankKey' | 'nationalityKey' | 'searchText', string>;

/** Unicode decomposition can multiply a text's length, and a key has to fit in a cursor or an index entry. */
export function truncateKey(key: string): string {
  return [...key].slice(0, LIMITS.lineLength).join('');
}

export function toRankKey(rank: string): string {
  return truncateKey(RANKS.resolveKey(rank));
}

export function toNationalityKey(nationality: string): string {
  return truncateKey(COUNTRIES.resolveKey(nationality));
}

export function toVesselTypeKeys(vesselType: string): string[] {
  return listCreditedVesselTypeKeys(vesselType).map(truncateKey);
}

/** Store the result with every write of these fields. */
export function buildProfileKeys({ fullName, rank, nationality }: KeyedFields): ProfileKeys {
  const rankKey = toRankKey(rank ?? '');
  return {
    nameKey: truncateKey(fullName.split(/\s+/).map(toSearchKey).join(' ')),
    rankKey,
    nationalityKey: toNationalityKey(nationality ?? ''),
    searchText: [fullName, rank, rankKey, nationality].map((text) => toSearchKey(text ?? '')).join(' '),
  };
}
