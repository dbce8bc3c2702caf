import { useFormatters } from '../../i18n/useFormatters';
import { useRiskSettings } from '../../store/market';
import type { Tone } from '../../theme';

/** Formats `marginRatio` (1 is 100%), red below the warning level. It rounds down, so 99.96% is not 100%. */
export function useMarginRatioFigure(marginRatio: number | null): { value: string; tone: Tone } {
  const { formatPercent } = useFormatters();
  const { warningRatio } = useRiskSettings();
  if (marginRatio === null) {
    return { value: formatPercent(null), tone: 'main' };
  }
  return {
    value: formatPercent(Math.floor(marginRatio * 1000) / 10, { decimals: 1 }),
    tone: marginRatio < warningRatio ? 'down' : 'main',
  };
}
