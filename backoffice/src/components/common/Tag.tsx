import type { ReactElement, ReactNode } from 'react';
import { type Tone, TONE_CLASSES } from './tones';

type Props = { tone?: Tone; children: ReactNode };

export default function Tag({ tone = 'neutral', children }: Props): ReactElement {
  return (
    <span
      className={`inline-block rounded-md border px-2 py-0.5 text-xs font-semibold whitespace-nowrap ${TONE_CLASSES[tone]}`}
    >
      {children}
    </span>
  );
}
