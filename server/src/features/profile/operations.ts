import { IMAGE_ENCODING } from '@berthbook/domain/limits';
import type { Profile, ProfileUpdate } from '@berthbook/domain/schemas/profile';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { releaseFiles } from '../../core/files/file-store';
import { buildProfileKeys } from '../../core/records/profile-keys';
import { withUserLock } from '../../core/records/user-lock';
import { buildVersionedUpdate } from '../../core/records/versioned-update';
import type { Services } from '../../core/services';
import type { Transaction } from '../../db/database';
import { profiles } from '../../db/schema';

const PHOTO_CONVERSION = { maxEdgePixels: IMAGE_ENCODING.photoEdgePixels, acceptsPdf: false };

interface ProfileOperations {
  getProfile: (userId: string) => Promise<Profile>;
  updateProfile: (userId: string, request: ProfileUpdate) => Promise<Profile>;
  storePhoto: (userId: string, filePath: string) => Promise<Profile>;
  deletePhoto: (userId: string) => Promise<Profile>;
}

async function requireProfile(
  transaction: Transaction,
  userId: string,
): Promise<typeof profiles.$inferSelect> {
  const [profile] = await transaction.select().from(profiles).where(eq(profiles.userId, userId));
  if (!profile) throw new ApiError('not_found');
  return profile;
}

async function replacePhoto(
  transaction: Transaction,
  userId: string,
  photoFileId: string | null,
): Promise<void> {
  const current = await requireProfile(transaction, userId);
  await transaction.update(profiles).set({ photoFileId }).where(eq(profiles.userId, userId));
  if (current.photoFileId) await releaseFiles(transaction, [current.photoFileId]);
}

export function createProfileOperations({ database, fileStore, recordReader }: Services): ProfileOperations {
  const { getProfile } = recordReader;

  return {
    getProfile,

    async updateProfile(userId, { updatedAt, ...fields }) {
      await withUserLock(database, userId, async (transaction) => {
        const current = await requireProfile(transaction, userId);
        const update = buildVersionedUpdate(current, fields, updatedAt);
        if (!update) return;
        const keys = buildProfileKeys({ ...current, ...update });
        await transaction
          .update(profiles)
          .set({ ...update, ...keys })
          .where(eq(profiles.userId, userId));
      });
      return getProfile(userId);
    },

    async storePhoto(userId, filePath) {
      const file = { ownerUserId: userId, filePath, ...PHOTO_CONVERSION };
      await fileStore.storeFile(file, async (transaction, fileId) => {
        await replacePhoto(transaction, userId, fileId);
        return true;
      });
      return getProfile(userId);
    },

    async deletePhoto(userId) {
      await withUserLock(database, userId, (transaction) => replacePhoto(transaction, userId, null));
      await fileStore.purgeFiles();
      return getProfile(userId);
    },
  };
}
