import type { TableColumn } from '@/components/table/table-model';
import type { CrewMember } from '@berthbook/domain/schemas/crew';
import { MemberAvailability } from './MemberAvailability';
import { MemberSummary } from './MemberSummary';

export const SEAFARER_COLUMN: TableColumn<Pick<CrewMember, 'userId' | 'fullName' | 'rank'>> = {
  id: 'name',
  header: 'Seafarer',
  renderCell: (member) => <MemberSummary member={member} detail={member.rank} />,
};

export const VESSEL_COLUMN: TableColumn<Pick<CrewMember, 'currentShip'>> = {
  id: 'vessel',
  header: 'Vessel',
  isSecondary: true,
  renderCell: ({ currentShip }) => currentShip?.vesselName ?? <span className="text-muted">Ashore</span>,
};

export const AVAILABILITY_COLUMN: TableColumn<CrewMember> = {
  id: 'availability',
  header: 'Available',
  isSecondary: true,
  renderCell: (member) => <MemberAvailability member={member} />,
};
