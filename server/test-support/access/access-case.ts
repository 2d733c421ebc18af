import type { Scenario } from './scenario';

/** Staff callers are admins, named after their company's membership with the owner. */
type ExpectedStatuses = Record<keyof Scenario['callers'], number>;

interface AccessRequest {
  params?: Record<string, string | undefined>;
  query?: Record<string, string>;
  json?: unknown;
  init?: RequestInit;
}

/** Each file in `cases/` exports `ACCESS_CASES`, and the access test finds it there. */
export interface AccessCase {
  /** The method and path, as in the OpenAPI document. */
  route: string;
  expected: ExpectedStatuses;
  /** Runs once per caller. Callers that expect a refusal go first. */
  buildRequest?: (scenario: Scenario) => AccessRequest | Promise<AccessRequest>;
}

function buildStatuses(anonymous: number, seafarer: number, staff: number): ExpectedStatuses {
  return {
    anonymous,
    owner: seafarer,
    otherSeafarer: seafarer,
    activeStaff: staff,
    pendingStaff: staff,
    leftStaff: staff,
    unrelatedStaff: staff,
  };
}

export const allowEveryone = (status = 200) => buildStatuses(status, status, status);
export const allowSeafarers = (status = 200) => buildStatuses(401, status, 401);
export const allowStaff = (status = 200) => buildStatuses(401, 401, status);
export const allowOwner = (status = 200) => ({ ...allowSeafarers(404), owner: status });
export const allowActiveStaff = (status = 200) => ({ ...allowStaff(404), activeStaff: status });
