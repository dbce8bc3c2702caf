import { accountTour } from './account';
import { marketsTour } from './markets';
import { onboardingTour } from './onboarding';
import { statesTour } from './states';
import { tradingTour } from './trading';

export const TOURS = [onboardingTour, marketsTour, tradingTour, accountTour, statesTour];
