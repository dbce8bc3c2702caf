import type { SampleProfile } from './createSampleUser';

export type TestLogin = { nationalPhone: string; description: string; profile: SampleProfile };

export const STAFF_USER_ID = 'sampleStaff';

export const TEST_LOGINS: TestLogin[] = [
  {
    nationalPhone: '0900000001',
    description: 'Professional investor with 2 billion ₫',
    profile: { balanceVnd: 2_000_000_000 },
  },
  {
    nationalPhone: '0900000002',
    description: 'New investor with 20 million ₫',
    profile: { balanceVnd: 20_000_000 },
  },
  {
    nationalPhone: '0900000009',
    description: 'Back office staff with every role',
    profile: { id: STAFF_USER_ID, kycState: 'None', roles: ['operations', 'analyst', 'admin'] },
  },
];
