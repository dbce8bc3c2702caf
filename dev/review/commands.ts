import { getBankLinks, getUsers } from '@phusa/backend/store/collections';
import type { BankLink, CallableRequest, CallFunction, User } from '@phusa/core';
import { STAFF_USER_ID } from '../accounts/testLogins';
import type { CommandDependencies } from '../commands/commands';
import { createFunctionsClient, createIdToken } from '../stack/functionsClient';

/** Decisions go through the real staff functions, as the sample staff member. */
export type ReviewCommands = {
  listReviews: () => Promise<{ applicants: User[]; bankLinks: BankLink[] }>;
  approveKyc: (request: CallableRequest<'approveKyc'>) => Promise<void>;
  rejectKyc: (request: CallableRequest<'rejectKyc'>) => Promise<void>;
  verifyBankLink: (request: CallableRequest<'verifyBankLink'>) => Promise<void>;
};

export function createReviewCommands({ context, ports }: CommandDependencies): ReviewCommands {
  const { db } = context;

  const callAsStaff: CallFunction = async (name, request) => {
    const staff = (await getUsers(db).doc(STAFF_USER_ID).get()).data() as User;
    return createFunctionsClient(ports, await createIdToken(context, ports, staff))(name, request);
  };

  return {
    async listReviews() {
      const [applicants, bankLinks] = await Promise.all([
        getUsers(db).where('kycState', '==', 'Pending').get(),
        getBankLinks(db).where('verified', '==', false).where('rejectionReason', '==', null).get(),
      ]);
      return {
        applicants: applicants.docs.map(snapshot => snapshot.data()),
        bankLinks: bankLinks.docs.map(snapshot => snapshot.data()),
      };
    },
    approveKyc: request => callAsStaff('approveKyc', request),
    rejectKyc: request => callAsStaff('rejectKyc', request),
    verifyBankLink: request => callAsStaff('verifyBankLink', request),
  };
}
