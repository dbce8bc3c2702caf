import type { Seed } from './seedDatabase';

export const seedBank: Seed = async () => {};
