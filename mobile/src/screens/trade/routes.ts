import type { AreaRoutes } from '../../navigation/types';

export const tradeRoutes = {} satisfies AreaRoutes;
