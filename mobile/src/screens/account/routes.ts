import type { AreaRoutes } from '../../navigation/types';

export const accountRoutes = {} satisfies AreaRoutes;
