import type { AreaRoutes } from '../../navigation/types';
import ContractDetailScreen from './ContractDetailScreen';
import MarginCalculatorScreen from './MarginCalculatorScreen';

export const marketRoutes = {
  ContractDetail: ContractDetailScreen,
  MarginCalculator: MarginCalculatorScreen,
} satisfies AreaRoutes;
