import type { Seed } from './seedDatabase';

export const seedContracts: Seed = async () => {};
