import { Select } from '@/components/ui/Select';
import { useVesselNames } from '@/hooks/members/useMembers';
import { useNavigate, useSearch } from '@tanstack/react-router';
import type { ReactElement } from 'react';

/** Edits the `vesselName` search parameter. */
export function VesselSelect(): ReactElement {
  const { vesselName = '' } = useSearch({ strict: false });
  const navigate = useNavigate();
  const { data: vesselNames = [] } = useVesselNames();

  function setVesselName(name: string): void {
    void navigate({
      to: '.',
      search: (search) => ({ ...search, vesselName: name || undefined }),
      replace: true,
    });
  }

  return (
    <Select
      aria-label="Vessel"
      className="w-60"
      value={vesselName}
      onChange={({ target }) => setVesselName(target.value)}
    >
      <option value="">All vessels</option>
      {vesselName && !vesselNames.includes(vesselName) && <option value={vesselName}>{vesselName}</option>}
      {vesselNames.map((name) => (
        <option key={name} value={name}>
          {name}
        </option>
      ))}
    </Select>
  );
}
