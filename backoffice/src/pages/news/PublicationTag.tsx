import type { PublicationStatus } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Tag from '../../components/common/Tag';
import type { Tone } from '../../components/common/tones';

const TONES: Record<PublicationStatus, Tone> = {
  Draft: 'caution',
  Published: 'positive',
  Withdrawn: 'neutral',
};

export default function PublicationTag({ status }: { status: PublicationStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]}>{t(`publication.statuses.${status}`)}</Tag>;
}
