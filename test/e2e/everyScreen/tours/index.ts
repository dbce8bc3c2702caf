import { accountTour } from './account';
import { emptyTour } from './empty';
import { marketsTour } from './markets';
import { onboardingTour } from './onboarding';
import { tradingTour } from './trading';

export const TOURS = [onboardingTour, marketsTour, tradingTour, accountTour, emptyTour];
