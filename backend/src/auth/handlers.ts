import type { identityCallables } from '@phusa/core';
import { addBankLink, removeBankLink, requestBankLinkOtp } from '../bankLinks/manage';
import { getBankLinkAccount, rejectBankLink, verifyBankLink } from '../bankLinks/review';
import type { Endpoint, Handlers } from '../functions/types';
import { saveProfile, submitApplication, uploadKycPhoto } from '../kyc/application';
import { kycPage } from '../kyc/page/endpoint';
import { createKycPageUrl } from '../kyc/page/token';
import { approveKyc, getKycDocuments, rejectKyc } from '../kyc/review';
import { closeAccount } from './closeAccount';
import { checkSession, signOutAllDevices } from './sessions';
import { requestOtp, verifyOtp } from './signIn';

export const identityHandlers: Handlers<typeof identityCallables> = {
  requestOtp,
  verifyOtp,
  checkSession,
  signOutAllDevices,
  closeAccount,
  saveProfile,
  uploadKycPhoto,
  createKycPageUrl,
  submitApplication,
  requestBankLinkOtp,
  addBankLink,
  removeBankLink,
  getKycDocuments,
  approveKyc,
  rejectKyc,
  getBankLinkAccount,
  verifyBankLink,
  rejectBankLink,
};

export const identityEndpoints: Record<string, Endpoint> = { kycPage };
