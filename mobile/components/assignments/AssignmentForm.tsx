import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Text } from '@/components/ui/Text';
import { useAssignmentForm } from '@/hooks/assignments/useAssignmentForm';
import { COUNTRIES } from '@berthbook/domain/catalogues/countries';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import { VESSEL_TYPES } from '@berthbook/domain/catalogues/vessel-types';
import { LIMITS } from '@berthbook/domain/limits';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverlapWarning } from './OverlapWarning';

export function AssignmentForm({ assignment }: { assignment?: Assignment }): ReactElement {
  const { t } = useTranslation();
  const { form, submission, isOpenEnded, overlappingAssignments, deleteAction } =
    useAssignmentForm(assignment);
  const { control, formState } = form;
  return (
    <FormPage submission={submission}>
      <FormSection title={t('assignments.shipSection')}>
        <TextField
          control={control}
          name="vesselName"
          label={t('assignments.vesselName')}
          autoCapitalize="characters"
        />
        <TextField
          control={control}
          name="imo"
          label={t('assignments.imo')}
          hint={t('assignments.imoHint')}
          inputMode="numeric"
        />
        <PickerField
          control={control}
          name="vesselType"
          label={t('assignments.vesselType')}
          catalogue={VESSEL_TYPES}
        />
      </FormSection>
      <FormSection title={t('assignments.contractSection')}>
        <PickerField control={control} name="rank" label={t('profile.rank')} catalogue={RANKS} />
        <TextField control={control} name="company" label={t('assignments.company')} autoCapitalize="words" />
        <DateField control={control} name="signOn" label={t('assignments.signOn')} />
        <DateField
          control={control}
          name="signOff"
          label={t('assignments.signOff')}
          hint={t('assignments.signOffHint')}
        />
        {(isOpenEnded || formState.errors.plannedSignOff) && (
          <DateField
            control={control}
            name="plannedSignOff"
            label={t('assignments.plannedSignOff')}
            hint={t('form.optional')}
          />
        )}
        <OverlapWarning assignments={overlappingAssignments} />
        <TextField
          control={control}
          name="description"
          label={t('assignments.description')}
          hint={t('assignments.descriptionHint', { length: LIMITS.descriptionLength })}
          multiline
        />
      </FormSection>
      <FormSection title={t('assignments.particularsSection')}>
        <Text variant="detail" className="-mt-2">
          {t('assignments.particularsHint')}
        </Text>
        <PickerField control={control} name="flag" label={t('assignments.flag')} catalogue={COUNTRIES} />
        <TextField
          control={control}
          name="grossTonnage"
          label={t('assignments.grossTonnage')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="deadweight"
          label={t('assignments.deadweight')}
          inputMode="numeric"
        />
        <TextField control={control} name="engineType" label={t('assignments.engineType')} />
        <TextField
          control={control}
          name="enginePowerKw"
          label={t('assignments.enginePower')}
          inputMode="numeric"
        />
      </FormSection>
      {assignment && (
        <ActionButton variant="danger" icon={Trash} label={t('common.delete')} action={deleteAction} />
      )}
    </FormPage>
  );
}
