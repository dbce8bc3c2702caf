import type { AreaRoutes } from '../../navigation/types';

export const securityRoutes = {} satisfies AreaRoutes;
