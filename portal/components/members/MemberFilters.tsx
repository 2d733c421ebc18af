import { Form } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { FilterButtons } from '@/components/ui/FilterButtons';
import { FilterChip } from '@/components/ui/FilterChip';
import { SearchBox } from '@/components/ui/SearchBox';
import { useMemberFilterForm, type MemberFilter } from '@/hooks/members/useMemberFilterForm';
import { useMemberQuery } from '@/hooks/members/useMemberQuery';
import type { ReactElement } from 'react';
import { FILTER_DEFINITIONS, type FilterDefinition } from './member-filter-definitions';
import { VesselSelect } from './VesselSelect';

const PRESENCE_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'onBoard', label: 'On board' },
  { value: 'ashore', label: 'Ashore' },
] as const;

type FilterFormProps = Pick<FilterDefinition, 'renderFields'> & { onClose: () => void };

function FilterForm({ renderFields, onClose }: FilterFormProps): ReactElement {
  const { query, updateQuery } = useMemberQuery();
  const { form, submission } = useMemberFilterForm(query, async (filter) => {
    await updateQuery(filter);
    onClose();
  });
  return (
    <Form
      submission={submission}
      submitLabel="Apply"
      cancelControl={<Button variant="plain" label="Cancel" onClick={onClose} />}
    >
      {renderFields(form.control)}
    </Form>
  );
}

export function MemberFilters(): ReactElement {
  const { query, isFiltered, updateQuery, clearFilters } = useMemberQuery();

  function clearFields(fieldNames: (keyof MemberFilter)[]): void {
    void updateQuery(Object.fromEntries(fieldNames.map((name) => [name, undefined])));
  }

  return (
    <div role="search" className="space-y-3">
      <div className="flex flex-wrap items-center gap-3">
        <div className="flex-1 basis-72">
          <SearchBox
            label="Search members"
            value={query.search ?? ''}
            onChange={(text) => updateQuery({ search: text || undefined })}
          />
        </div>
        <FilterButtons
          label="On board or ashore"
          options={PRESENCE_OPTIONS}
          value={query.presence}
          onChange={(presence) => updateQuery({ presence })}
        />
        <VesselSelect />
      </div>
      <div className="flex flex-wrap gap-2">
        {FILTER_DEFINITIONS.map(({ label, fieldNames, getSummary, renderFields }) => (
          <FilterChip
            key={label}
            label={label}
            summary={getSummary(query)}
            onClear={() => clearFields(fieldNames)}
            renderForm={(closePopover) => <FilterForm renderFields={renderFields} onClose={closePopover} />}
          />
        ))}
        {isFiltered && (
          <Button isCompact variant="link" label="Clear all" className="ml-2" onClick={clearFilters} />
        )}
      </div>
    </div>
  );
}
