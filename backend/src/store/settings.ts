import { DEFAULT_RISK_SETTINGS, type RiskSettings, type TransferSettings } from '@phusa/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { defineCollection } from './defineCollection';

const getSettings = defineCollection('settings');

export function getRiskSettingsRef(db: Firestore): DocumentReference<RiskSettings> {
  return getSettings(db).doc('risk') as DocumentReference<RiskSettings>;
}

export function getTransferSettingsRef(db: Firestore): DocumentReference<TransferSettings> {
  return getSettings(db).doc('transfers') as DocumentReference<TransferSettings>;
}

export async function readRiskSettings(db: Firestore): Promise<RiskSettings> {
  return (await getRiskSettingsRef(db).get()).data() ?? DEFAULT_RISK_SETTINGS;
}
