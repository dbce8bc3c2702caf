import type { AreaRoutes } from '../../navigation/types';

export const onboardingRoutes = {} satisfies AreaRoutes;
