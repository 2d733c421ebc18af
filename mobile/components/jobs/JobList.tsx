import { CatalogueSelect } from '@/components/form/CatalogueSelect';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryGate } from '@/components/ui/QueryGate';
import { RecordList } from '@/components/ui/RecordList';
import { useApplications } from '@/hooks/jobs/useApplications';
import { useJobSearch } from '@/hooks/jobs/useJobs';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { VESSEL_TYPES } from '@berthbook/domain/catalogues/vessel-types';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobRow } from './JobRow';

const NO_FILTER = { rank: '', vesselType: '' };

export function JobList(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const search = useJobSearch(filter);
  const applicationCount = useApplications().data?.length ?? 0;

  const emptyState =
    filter.rank || filter.vesselType ? (
      <EmptyState icon={Search} title={t('jobs.noMatchTitle')} message={t('jobs.noMatchMessage')}>
        <Button label={t('jobs.clearFilters')} onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    ) : (
      <EmptyState icon={Briefcase} title={t('jobs.emptyTitle')} message={t('jobs.emptyMessage')}>
        <Button label={t('accounts.enterCode')} href="/accounts/add" />
      </EmptyState>
    );

  const header = (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <CatalogueSelect
            label={t('profile.rank')}
            placeholder={t('jobs.anyRank')}
            catalogue={RANKS}
            value={filter.rank}
            onChange={(rank) => setFilter({ ...filter, rank })}
          />
        </View>
        <View className="flex-1">
          <CatalogueSelect
            label={t('assignments.vesselType')}
            placeholder={t('jobs.anyVessel')}
            catalogue={VESSEL_TYPES}
            value={filter.vesselType}
            onChange={(vesselType) => setFilter({ ...filter, vesselType })}
          />
        </View>
      </View>
      {applicationCount > 0 && (
        <Button variant="secondary" icon={Send} label={t('applications.title')} href="/jobs/applications" />
      )}
    </>
  );

  return (
    <QueryGate query={search}>
      {(jobs) => (
        <RecordList
          items={jobs}
          header={header}
          emptyState={emptyState}
          renderItem={(job) => <JobRow job={job} />}
          onRefresh={search.refetch}
          onEndReached={search.loadMoreJobs}
        />
      )}
    </QueryGate>
  );
}
