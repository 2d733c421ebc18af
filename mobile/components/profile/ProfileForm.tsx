import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { COUNTRIES } from '@berthbook/domain/catalogues/countries';
import { RANKS } from '@berthbook/domain/catalogues/ranks';
import type { Profile } from '@berthbook/domain/schemas/profile';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileHeader } from './ProfileHeader';

interface ProfileFormProps {
  profile: Profile;
  introduction?: ReactNode;
  navigateAfterSave?: () => void;
}

export function ProfileForm({ profile, introduction, navigateAfterSave }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, submission, photo } = useProfileForm(profile, navigateAfterSave);
  const { control } = form;
  // Saving while a picked photo is still being encoded would leave the photo out.
  const isSubmitting = submission.isSubmitting || photo.pickAction.isRunning;
  return (
    <FormPage
      submission={{ ...submission, isSubmitting }}
      header={<ProfileHeader profile={profile} photo={photo} />}
    >
      {introduction}
      <FormSection title={t('profile.personalSection')}>
        <TextField
          control={control}
          name="fullName"
          label={t('profile.fullName')}
          hint={t('profile.fullNameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <DateField control={control} name="dob" label={t('profile.dob')} />
        <PickerField
          control={control}
          name="nationality"
          label={t('profile.nationality')}
          catalogue={COUNTRIES}
        />
        <TextField
          control={control}
          name="languages"
          label={t('profile.languages')}
          hint={t('profile.languagesHint')}
          autoCapitalize="words"
        />
      </FormSection>
      <FormSection title={t('profile.careerSection')}>
        <PickerField control={control} name="rank" label={t('profile.rank')} catalogue={RANKS} />
        <DateField control={control} name="availableFrom" label={t('availability.availableFrom')} />
        <TextField
          control={control}
          name="summary"
          label={t('profile.summary')}
          hint={t('profile.summaryHint')}
          multiline
        />
      </FormSection>
      <FormSection title={t('profile.contactSection')}>
        <TextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField control={control} name="homePort" label={t('profile.homePort')} autoCapitalize="words" />
        <TextField
          control={control}
          name="nearestAirport"
          label={t('availability.nearestAirport')}
          autoCapitalize="words"
        />
      </FormSection>
      <FormSection title={t('profile.nextOfKinSection')}>
        <TextField
          control={control}
          name="nextOfKin.name"
          label={t('profile.nextOfKinName')}
          autoComplete="off"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="nextOfKin.phone"
          label={t('profile.nextOfKinPhone')}
          hint={t('profile.phoneHint')}
          autoComplete="off"
          inputMode="tel"
        />
      </FormSection>
    </FormPage>
  );
}
