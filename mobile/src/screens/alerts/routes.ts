import type { AreaRoutes } from '../../navigation/types';

export const alertRoutes = {} satisfies AreaRoutes;
