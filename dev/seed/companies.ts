import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { jobFieldsSchema, type JobFields } from '@berthbook/domain/schemas/job';
import { ADMIN_LOGIN } from './test-logins';

type JobRow = [
  rank: string,
  vesselName: string,
  joiningPort: string,
  daysToJoining: number,
  durationMonths: number,
  monthlyPay: number,
  listing: 'members' | 'community' | 'closed',
];

export interface SeedCompany {
  companyName: string;
  admin: { fullName: string; email: string };
  fleet: { label: string; vesselType: string; flag: string };
  description: string;
  jobRows: JobRow[];
}

export const MAIN_COMPANY: SeedCompany = {
  companyName: 'Example Bulk Lines',
  admin: { fullName: 'Cora Example', email: ADMIN_LOGIN.email },
  fleet: { label: 'Kamsarmax bulker', vesselType: 'Bulk Carrier', flag: 'Panama' },
  description:
    '82,000 dwt gearless bulk carrier with a MAN B&W ME-C main engine, trading grain and ore worldwide with a mixed crew of 21.\n\nWe ask for 12 months in rank, good English and a US C1/D visa. Flights and internet on board are paid by the company, and returning crew get a rejoining bonus.',
  jobRows: [
    ['Bosun', 'Example Dawn', 'Durban', 5, 9, 2100, 'closed'],
    ['Chief Cook', 'Example Meridian', 'Santos', 40, 9, 2000, 'members'],
    ['Able Seafarer', 'Example Dawn', 'Gibraltar', 21, 9, 1750, 'community'],
    ['Chief Engineer', 'Example Meridian', 'Rotterdam', 28, 4, 10_200, 'community'],
    ['Chief Officer', 'Example Dawn', 'Port Hedland', 45, 5, 8300, 'members'],
    ['Second Officer', 'Example Horizon', 'Singapore', 110, 6, 4200, 'members'],
  ],
};

export const OTHER_COMPANIES: SeedCompany[] = [
  {
    companyName: 'Sample Container Line',
    admin: { fullName: 'Sam Sample', email: 'containers@example.com' },
    fleet: { label: '8,500 TEU container ship', vesselType: 'Container Ship', flag: 'Singapore' },
    description:
      'Fixed liner service between East Asia and Northern Europe, with crew changes at Singapore and Hamburg.\n\nExperience on container ships and with reefer cargo is preferred. Back-to-back rotation is offered after the first contract.',
    jobRows: [
      ['Third Officer', 'Sample Trader', 'Hamburg', 35, 6, 3500, 'members'],
      ['Electro-Technical Officer', 'Sample Express', 'Singapore', 18, 5, 6100, 'community'],
    ],
  },
  {
    companyName: 'Fictional Tankers',
    admin: { fullName: 'Tanya Fictional', email: 'tankers@example.com' },
    fleet: { label: 'MR product tanker', vesselType: 'Oil Tanker', flag: 'Marshall Islands' },
    description:
      '50,000 dwt tanker carrying clean products between the Gulf and East Africa.\n\nTanker training and experience with deepwell cargo pumps are required. Wages start on the day you leave home.',
    jobRows: [
      ['Pumpman', 'Fictional Grace', 'Mombasa', 50, 8, 2300, 'members'],
      ['Second Engineer', 'Fictional Spirit', 'Fujairah', 25, 4, 10_800, 'community'],
    ],
  },
];

export function buildJobs(
  { fleet, description, jobRows }: SeedCompany,
  today: IsoDate,
): { fields: JobFields; isClosed: boolean }[] {
  return jobRows.map(
    ([rank, vesselName, joiningPort, daysToJoining, durationMonths, monthlyPay, listing]) => ({
      isClosed: listing === 'closed',
      fields: jobFieldsSchema.parse({
        ...fleet,
        title: `${rank}, ${fleet.label}`,
        rank,
        description,
        vesselName,
        joiningPort,
        joiningDate: shiftByDays(today, daysToJoining),
        durationMonths,
        monthlyPay,
        isCommunity: listing === 'community',
      }),
    }),
  );
}
