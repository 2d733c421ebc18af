import type { Profile } from '../schemas/profile';

const COMPLETENESS_ITEMS = [
  'name',
  'rank',
  'dob',
  'nationality',
  'phone',
  'photo',
  'document',
  'assignment',
  'nextOfKin',
] as const;
export type CompletenessItem = (typeof COMPLETENESS_ITEMS)[number];

export interface Completeness {
  percent: number;
  filledCount: number;
  itemCount: number;
  missingItems: CompletenessItem[];
}

export function computeCompleteness(
  profile: Profile,
  documentCount: number,
  assignmentCount: number,
): Completeness {
  const isFilled: Record<CompletenessItem, boolean> = {
    name: profile.fullName !== '',
    rank: profile.rank !== null,
    dob: profile.dob !== null,
    nationality: profile.nationality !== null,
    phone: profile.phone !== null,
    photo: profile.photoUrl !== null,
    document: documentCount > 0,
    assignment: assignmentCount > 0,
    nextOfKin: profile.nextOfKin !== null,
  };
  const missingItems = COMPLETENESS_ITEMS.filter((item) => !isFilled[item]);
  const itemCount = COMPLETENESS_ITEMS.length;
  const filledCount = itemCount - missingItems.length;
  return { percent: Math.round((100 * filledCount) / itemCount), filledCount, itemCount, missingItems };
}
