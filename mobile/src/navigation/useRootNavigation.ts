import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from './types';

/** Returns the root stack's navigation, from any screen or tab. */
export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}
