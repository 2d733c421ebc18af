import { FilterButtons } from '@/components/ui/FilterButtons';
import { INPUT_CLASSES } from '@/components/ui/Input';
import { useJob, useJobs } from '@/hooks/jobs/useJobs';
import { formatDate } from '@berthbook/domain/dates/date-text';
import { joinDetails } from '@berthbook/domain/english-format';
import { APPLICATION_STATUSES } from '@berthbook/domain/rules/application-steps';
import type { ApplicationQuery } from '@berthbook/domain/schemas/application';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';
import { APPLICATION_BADGES } from './application-text';

export function ApplicationFilters(): ReactElement {
  const { jobId, status } = useSearch({ from: '/signed-in/applications' });
  const navigate = useNavigate({ from: '/applications' });
  const { data: openJobs } = useJobs({ status: 'open' }, { loadsAllPages: true });
  const { data: selectedJob } = useJob(jobId);

  const statusOptions = APPLICATION_STATUSES.map((value) => ({
    value,
    label: APPLICATION_BADGES[value].label,
    count: selectedJob?.applicationCounts[value],
  }));

  function updateFilter(filter: ApplicationQuery): void {
    void navigate({ search: (search) => ({ ...search, ...filter, applicationId: undefined }) });
  }

  return (
    <div className="flex flex-wrap gap-4">
      <div className="relative min-w-0 flex-1 basis-72">
        <select
          aria-label="Job"
          value={jobId ?? ''}
          onChange={({ target }) => updateFilter({ jobId: target.value || undefined })}
          className={twMerge(INPUT_CLASSES, 'appearance-none truncate pr-11')}
        >
          <option value="">All jobs</option>
          {selectedJob?.status === 'closed' && (
            <option value={selectedJob.id}>{selectedJob.title} (closed)</option>
          )}
          {openJobs?.map(({ id, title, joiningDate }) => (
            <option key={id} value={id}>
              {joinDetails(title, joiningDate && formatDate(joiningDate))}
            </option>
          ))}
        </select>
        <ChevronDown
          size={18}
          className="pointer-events-none absolute inset-y-0 right-3 my-auto text-muted"
        />
      </div>
      <div className="group-data-[split=true]/page:w-full group-data-[split=true]/page:[&_button]:basis-1/4">
        <FilterButtons
          label="Status"
          options={[{ value: undefined, label: 'All' }, ...statusOptions]}
          value={status}
          onChange={(value) => updateFilter({ status: value })}
        />
      </div>
    </div>
  );
}
