import type { KycState, User } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Tag from '../common/Tag';
import type { Tone } from '../common/tones';

const TONES: Record<KycState | 'Closed', Tone> = {
  None: 'neutral',
  Pending: 'caution',
  Active: 'positive',
  Rejected: 'negative',
  Closed: 'neutral',
};

export default function KycTag({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const state = user.closedAt ? 'Closed' : user.kycState;
  return <Tag tone={TONES[state]}>{t(`kyc.states.${state}`)}</Tag>;
}
