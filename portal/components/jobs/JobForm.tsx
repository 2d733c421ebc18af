import { CatalogueField } from '@/components/form/CatalogueField';
import { CatalogueListField } from '@/components/form/CatalogueListField';
import { CheckboxField } from '@/components/form/CheckboxField';
import { DateField } from '@/components/form/DateField';
import { Form } from '@/components/form/Form';
import { TextAreaField, TextField } from '@/components/form/TextField';
import { ButtonLink } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useJobForm, type JobFormOptions } from '@/hooks/jobs/useJobForm';
import { COUNTRIES } from '@berthbook/domain/catalogues/countries';
import { DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { VESSEL_TYPES } from '@berthbook/domain/catalogues/vessel-types';
import type { ReactElement } from 'react';

export function JobForm({ editedJob, sourceJob }: JobFormOptions): ReactElement {
  const { form, submission } = useJobForm({ editedJob, sourceJob });
  const { control } = form;
  return (
    <Form
      submission={submission}
      submitLabel={editedJob ? 'Save' : 'Post job'}
      hasStickyFooter
      cancelControl={
        <ButtonLink
          to="/jobs"
          search={{ status: editedJob?.status, jobId: editedJob?.id }}
          variant="plain"
          label="Cancel"
        />
      }
    >
      <div className="grid gap-4 lg:grid-cols-2">
        <Card title="The berth">
          <TextField
            control={control}
            name="title"
            label="Title"
            hint="Only the title, rank and vessel type are required."
          />
          <div className="grid gap-4 sm:grid-cols-2">
            <CatalogueField control={control} name="rank" label="Rank" catalogue={RANKS} />
            <CatalogueField
              control={control}
              name="vesselType"
              label="Vessel type"
              catalogue={VESSEL_TYPES}
            />
            <TextField control={control} name="vesselName" label="Vessel name" />
            <CatalogueField control={control} name="flag" label="Flag" catalogue={COUNTRIES} />
          </div>
        </Card>
        <Card title="The contract">
          <div className="grid gap-4 sm:grid-cols-2">
            <DateField
              control={control}
              name="joiningDate"
              label="Joining date"
              hint="Such as 14 Mar 2027."
            />
            <TextField control={control} name="joiningPort" label="Joining port" />
            <TextField
              control={control}
              name="durationMonths"
              label="Duration in months"
              inputMode="numeric"
            />
            <div className="grid grid-cols-[3fr_2fr] gap-4">
              <TextField control={control} name="monthlyPay" label="Monthly pay" inputMode="numeric" />
              <TextField control={control} name="payCurrency" label="Currency" className="uppercase" />
            </div>
          </div>
        </Card>
        <Card title="Requirements" className="lg:col-start-2 lg:row-span-2 lg:row-start-1">
          <p className="text-muted">Suggested from the rank and vessel type. Your own changes are kept.</p>
          <div className="grid gap-4 sm:grid-cols-2">
            <TextField
              control={control}
              name="requirements.monthsInRank"
              label="Months in rank"
              inputMode="numeric"
            />
            <TextField
              control={control}
              name="requirements.monthsOnVesselType"
              label="Months on vessel type"
              inputMode="numeric"
            />
          </div>
          <CatalogueListField
            control={control}
            name="requirements.documents"
            label="Required documents"
            hint="Each must be valid for the whole contract, and a passport for six months more."
            catalogue={DOCUMENT_TYPES}
          />
        </Card>
        <Card title="About the job">
          <TextAreaField
            control={control}
            name="description"
            label="Description"
            hint="Trading area, rotation, life on board."
          />
        </Card>
        <Card title="Who sees it">
          <CheckboxField
            control={control}
            name="isCommunity"
            label="Also list it in the community"
            hint="Your members always see your open jobs. In the community, other seafarers can apply too, and you choose whom to admit to review."
          />
        </Card>
      </div>
    </Form>
  );
}
