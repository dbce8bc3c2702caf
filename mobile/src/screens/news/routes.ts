import type { AreaRoutes } from '../../navigation/types';

export const newsRoutes = {} satisfies AreaRoutes;
