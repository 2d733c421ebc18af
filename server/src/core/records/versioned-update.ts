import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../api-error';

export interface Versioned {
  updatedAt: string;
}

/**
 * Returns `fields` with a strictly later `updatedAt`, or undefined when they change nothing.
 * An update that changes nothing is never stale, so it is safe to retry.
 */
export function buildVersionedUpdate<Fields extends object>(
  current: Versioned,
  fields: Fields,
  expectedUpdatedAt: string | undefined,
): (Fields & Versioned) | undefined {
  if (isDeepStrictEqual({ ...current, ...fields }, current)) return undefined;

  const currentTime = Date.parse(current.updatedAt);
  if (expectedUpdatedAt !== undefined && Date.parse(expectedUpdatedAt) !== currentTime) {
    throw new ApiError('stale_update');
  }
  return { ...fields, updatedAt: new Date(Math.max(Date.now(), currentTime + 1)).toISOString() };
}
