import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type Formatters, useFormatters } from '../../i18n/useFormatters';
import { useDevice } from '../../store/platform';

type AmountMask = {
  isMasked: boolean;
  toggleMask: () => void;
  formatMaskedVnd: Formatters['formatVnd'];
};

const STORAGE_KEY = 'areAmountsMasked';
const MASK = '••••••';

/** The eye on the balance card. The choice is kept on the device, and amounts stay masked until it loads. */
export function useAmountMask(): AmountMask {
  const queryClient = useQueryClient();
  const { crashReporter } = useDevice();
  const { formatVnd } = useFormatters();
  const { data: isMasked = true } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
    networkMode: 'always',
    staleTime: Infinity,
  });
  return {
    isMasked,
    toggleMask() {
      queryClient.setQueryData([STORAGE_KEY], !isMasked);
      AsyncStorage.setItem(STORAGE_KEY, String(!isMasked)).catch(crashReporter.reportError);
    },
    formatMaskedVnd: isMasked ? () => MASK : formatVnd,
  };
}
