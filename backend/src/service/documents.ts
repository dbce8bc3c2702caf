import type { EpochMs, GatewayStatus } from '@phusa/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { defineCollection } from '../store/defineCollection';

/** `gateway/lease`. It expires `durationMs` after the document's update time. */
export type LeaseRecord = { holderId: string; durationMs: number; renewedAt: EpochMs };

const getGatewayDocuments = defineCollection('gateway');

export function getLeaseRef(db: Firestore): DocumentReference<LeaseRecord> {
  return getGatewayDocuments(db).doc('lease') as DocumentReference<LeaseRecord>;
}

export function getGatewayStatusRef(db: Firestore): DocumentReference<GatewayStatus> {
  return getGatewayDocuments(db).doc('status') as DocumentReference<GatewayStatus>;
}
