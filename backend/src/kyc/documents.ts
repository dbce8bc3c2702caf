import {
  type IdDetails,
  KYC_PHOTO_KINDS,
  type KycPhotoKind,
  type KycPhotos,
  getUserScopedId,
  Refusal,
} from '@phusa/core';
import type { DocumentReference, Firestore, WriteBatch } from 'firebase-admin/firestore';
import { createKeyedHash } from '../auth/keyedHash';
import type { FunctionsContext } from '../context';
import { defineCollection } from '../store/defineCollection';
import { readRequiredDocument } from '../store/readRequiredDocument';

type KycPhoto = { jpeg: Buffer };

/** Reserves an ID number for one user, from submission until rejection or closure. */
type IdNumberClaim = { userId: string };

const getKycPhotos = defineCollection<KycPhoto>('kycPhotos');
const getIdNumberClaims = defineCollection<IdNumberClaim>('idNumberClaims');

/** `idDetails/{userId}`. */
export const getIdDetails = defineCollection<IdDetails>('idDetails');

/** The eKYC page's fields as typed, before validation. */
export type IdDetailsText = Record<keyof IdDetails, string>;

/** `idDetailsDrafts/{userId}`. */
export const getIdDetailsDrafts = defineCollection<IdDetailsText>('idDetailsDrafts');

export function getPhotoRef(
  db: Firestore,
  userId: string,
  kind: KycPhotoKind,
): DocumentReference<KycPhoto> {
  return getKycPhotos(db).doc(getUserScopedId(userId, kind));
}

export async function readPhotos(db: Firestore, userId: string): Promise<KycPhotos> {
  const entries = KYC_PHOTO_KINDS.map(async kind => {
    const { jpeg } = await readRequiredDocument(getPhotoRef(db, userId, kind));
    return [kind, `data:image/jpeg;base64,${jpeg.toString('base64')}`];
  });
  return Object.fromEntries(await Promise.all(entries));
}

export function readIdDetails(db: Firestore, userId: string): Promise<IdDetails> {
  return readRequiredDocument(getIdDetails(db).doc(userId));
}

export function deleteKycDocuments(db: Firestore, batch: WriteBatch, userId: string): void {
  KYC_PHOTO_KINDS.forEach(kind => batch.delete(getPhotoRef(db, userId, kind)));
  batch.delete(getIdDetails(db).doc(userId));
  batch.delete(getIdDetailsDrafts(db).doc(userId));
}

export async function isIdNumberClaimed(
  context: FunctionsContext,
  idNumber: string,
): Promise<boolean> {
  return (await getClaimRef(context, idNumber).get()).exists;
}

/** Of two concurrent claims one fails at commit, because the document is created, not set. */
export async function claimIdNumber(
  context: FunctionsContext,
  batch: WriteBatch,
  userId: string,
): Promise<void> {
  const { idNumber } = await readIdDetails(context.db, userId);
  if (await isIdNumberClaimed(context, idNumber)) {
    throw new Refusal('IdNumberInUse');
  }
  batch.create(getClaimRef(context, idNumber), { userId });
}

export async function releaseIdNumber(
  db: Firestore,
  batch: WriteBatch,
  userId: string,
): Promise<void> {
  const claims = await getIdNumberClaims(db).where('userId', '==', userId).get();
  claims.forEach(claim => batch.delete(claim.ref));
}

function getClaimRef(
  { db, config }: FunctionsContext,
  idNumber: string,
): DocumentReference<IdNumberClaim> {
  return getIdNumberClaims(db).doc(createKeyedHash(config, ['idNumber', idNumber]));
}
