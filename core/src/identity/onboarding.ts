import { KYC_PHOTO_KINDS, type KycPhotoKind, type User } from './types';

export const MAX_PHOTO_BYTES = 700_000;

export type OnboardingStep = 'profile' | KycPhotoKind | 'idDetails' | 'bank' | 'submitted';

/** Returns the first step that `user` has not completed. */
export function getOnboardingStep({
  kycState,
  application,
}: Pick<User, 'kycState' | 'application'>): OnboardingStep {
  if (kycState === 'Pending' || kycState === 'Active') {
    return 'submitted';
  }
  if (!application.hasProfile) {
    return 'profile';
  }
  const missingPhoto = KYC_PHOTO_KINDS.find(kind => !application.uploadedPhotos.includes(kind));
  return missingPhoto ?? (application.hasIdDetails ? 'bank' : 'idDetails');
}
