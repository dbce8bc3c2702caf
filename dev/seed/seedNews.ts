import type { Seed } from './seedDatabase';

export const seedNews: Seed = async () => {};
