import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import { useToday } from '@/hooks/useToday';
import { updateCachedData } from '@/lib/cache-updates';
import { useSessionScope } from '@/lib/session-context';
import {
  createProfileUpdateSchema,
  type Profile,
  type ProfileFormValues,
  type ProfileUpdate,
} from '@berthbook/domain/schemas/profile';
import { usePhotoDraft, type PhotoDraft } from './usePhotoDraft';

interface ProfileFormState extends RecordForm<ProfileFormValues, ProfileUpdate> {
  photo: PhotoDraft;
}

function toFormValues(profile: Profile): ProfileFormValues {
  return {
    fullName: profile.fullName,
    dob: profile.dob ?? '',
    nationality: profile.nationality ?? '',
    rank: profile.rank ?? '',
    phone: profile.phone ?? '',
    homePort: profile.homePort ?? '',
    nearestAirport: profile.nearestAirport ?? '',
    availableFrom: profile.availableFrom ?? '',
    languages: profile.languages.join(', '),
    summary: profile.summary ?? '',
    nextOfKin: profile.nextOfKin ?? { name: '', phone: '' },
  };
}

export function useProfileForm(profile: Profile, navigateAfterSave?: () => void): ProfileFormState {
  const { api, queryClient, queries } = useSessionScope();
  const today = useToday();
  const photo = usePhotoDraft(profile.photoUrl);

  const recordForm = useRecordForm({
    schema: createProfileUpdateSchema(() => today),
    record: profile,
    toFormValues,
    saveRecord: async (update, updatedAt) => {
      await photo.savePhoto();
      const savedProfile = await api.updateProfile({ ...update, updatedAt });
      updateCachedData(queryClient, queries.profile, () => savedProfile);
      return savedProfile;
    },
    reloadRecord: () => queryClient.fetchQuery({ ...queries.profile, staleTime: 0 }),
    hasOtherChanges: photo.hasChanges,
    navigateAfterSave,
  });
  return { ...recordForm, photo };
}
