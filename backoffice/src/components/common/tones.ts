export type Tone = 'neutral' | 'positive' | 'caution' | 'negative';

export const TONE_CLASSES: Record<Tone, string> = {
  neutral: 'bg-control text-secondary',
  positive: 'border-up/25 bg-up/10 text-up',
  caution: 'border-caution/25 bg-caution/10 text-caution',
  negative: 'border-down/25 bg-down/10 text-down',
};
