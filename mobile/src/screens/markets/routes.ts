import type { AreaRoutes } from '../../navigation/types';

export const marketRoutes = {} satisfies AreaRoutes;
