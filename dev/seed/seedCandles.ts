import type { Seed } from './seedDatabase';

export const seedCandles: Seed = async () => {};
