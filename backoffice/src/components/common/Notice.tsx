import type { ReactElement, ReactNode } from 'react';
import { type Tone, TONE_CLASSES } from './tones';

type Props = { tone: Tone; children: ReactNode };

export default function Notice({ tone, children }: Props): ReactElement {
  return (
    <p
      role={tone === 'negative' ? 'alert' : 'status'}
      className={`rounded-lg border px-3 py-2.5 ${TONE_CLASSES[tone]}`}
    >
      {children}
    </p>
  );
}
