import { randomUUID } from 'node:crypto';
import { listUsualDocuments } from '@berthbook/domain/catalogues/usual-documents';
import { shiftByDays, shiftByMonths, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { MAIN_COMPANY } from './companies';
import { buildDocument, type GeneratedMember } from './generated/generate-members';
import { CHIEF_ENGINEER_LOGIN } from './test-logins';

const RANK = 'Chief Engineer';
const VESSEL_NAMES = ['Example Meridian', 'Example Dawn', 'Example Horizon', 'Example Harvest'];

/** Ready for a berth in the main company's fleet, and first among the candidates by name. */
export function buildChiefEngineer(today: IsoDate): GeneratedMember {
  const { vesselType } = MAIN_COMPANY.fleet;
  return {
    email: CHIEF_ENGINEER_LOGIN.email,
    profile: {
      fullName: 'Aaron Example',
      rank: RANK,
      nationality: 'Philippines',
      homePort: 'Cebu',
      dob: shiftByDays(today, -17_000),
      availableFrom: null,
    },
    documents: listUsualDocuments(RANK, vesselType).map((type, index) =>
      buildDocument(type, shiftByDays(today, 1200 + index * 45), 2001 + index),
    ),
    assignments: VESSEL_NAMES.map((vesselName, index) => ({
      id: randomUUID(),
      vesselName,
      vesselType,
      company: MAIN_COMPANY.companyName,
      rank: RANK,
      signOn: shiftByMonths(today, -8 - index * 9),
      signOff: shiftByMonths(today, -2 - index * 9),
      plannedSignOff: null,
    })),
  };
}
