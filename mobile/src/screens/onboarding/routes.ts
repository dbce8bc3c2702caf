import type { AreaRoutes } from '../../navigation/types';
import OnboardingScreen from './OnboardingScreen';

export const onboardingRoutes = { Onboarding: OnboardingScreen } satisfies AreaRoutes;
