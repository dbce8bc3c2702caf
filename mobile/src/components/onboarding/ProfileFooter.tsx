import type { ProfileInput } from '@phusa/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice';
import SubmitFooter, { type SubmitFooterProps } from './SubmitFooter';

type Props = Omit<SubmitFooterProps, 'label'>;

/** Submits `ProfileFields`. It also names a missing consent, whose checkbox may be scrolled out of view. */
export default function ProfileFooter(props: Props): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { errors } = useFormState<ProfileInput>();
  return (
    <>
      {errors.acceptsDataUse || errors.acceptsRisk ? (
        <Notice tone="down" message={t('profile.consentMissing')} />
      ) : null}
      <SubmitFooter label={t('common:continue')} {...props} />
    </>
  );
}
