import {
  formatPhone,
  KYC_PHOTO_KINDS,
  type KycPhotos,
  MISSING_VALUE,
  type User,
} from '@phusa/core';
import { ArrowLeft } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useCallableQuery } from '../../api/useCallable';
import { getButtonClasses } from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import FactList from '../../components/common/FactList';
import Loaded from '../../components/common/Loaded';
import Page from '../../components/common/Page';
import UserLoader from '../../components/common/UserLoader';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import KycTag from '../../components/values/KycTag';
import { formatDate, formatDateTime } from '../../utils/vietnamTime';
import RejectButton from './RejectButton';

export default function KycReviewPage(): ReactElement {
  const { t } = useTranslation();
  const backLink = (
    <Link to="/kyc" className={getButtonClasses()}>
      <ArrowLeft size={16} />
      {t('kyc.backToQueue')}
    </Link>
  );
  return (
    <Page title={t('kyc.reviewTitle')} description={t('kyc.reviewHint')} actions={backLink}>
      <UserLoader>
        {user =>
          user.kycState === 'Pending' && user.application.submittedAt !== null ? (
            <Submission
              key={user.application.submittedAt}
              user={user}
              submittedAt={user.application.submittedAt}
            />
          ) : (
            <Card>
              <EmptyState title={user.fullName} hint={t('kyc.notPending')}>
                <KycTag user={user} />
              </EmptyState>
            </Card>
          )
        }
      </UserLoader>
    </Page>
  );
}

function Submission({ user, submittedAt }: { user: User; submittedAt: number }): ReactElement {
  const { t } = useTranslation();
  const documents = useCallableQuery('getKycDocuments', { userId: user.id });
  const decision = { userId: user.id, submittedAt };
  const name = user.fullName;

  return (
    <div className="grid items-start gap-4 lg:grid-cols-[23rem_1fr]">
      <Card title={t('kyc.details')} actions={<KycTag user={user} />}>
        <FactList
          facts={[
            [t('kyc.fullName'), name],
            [t('kyc.idNumber'), documents.data?.idNumber ?? MISSING_VALUE],
            [
              t('kyc.birthDate'),
              documents.data ? formatDate(documents.data.birthDate) : MISSING_VALUE,
            ],
            [t('common.phone'), formatPhone(user.phone)],
            [t('kyc.email'), user.email],
            [t('kyc.submitted'), formatDateTime(submittedAt)],
          ]}
        />
        <div className="grid grid-cols-2 gap-2">
          <RejectButton
            callable="rejectKyc"
            target={decision}
            title={t('kyc.rejectTitle', { name })}
          />
          <DialogButton
            kind="primary"
            disabled={!documents.data}
            dialog={
              <FormDialog
                callable="approveKyc"
                defaultValues={decision}
                title={t('kyc.approveTitle', { name })}
                description={t('kyc.approveHint')}
                submitLabel={t('kyc.approve')}
              />
            }
          >
            {t('kyc.approve')}
          </DialogButton>
        </div>
      </Card>
      <Card title={t('kyc.photos')} description={t('kyc.photosHint')}>
        <Loaded source={documents}>{({ photos }) => <PhotoGrid photos={photos} />}</Loaded>
      </Card>
    </div>
  );
}

function PhotoGrid({ photos }: { photos: KycPhotos }): ReactElement {
  const { t } = useTranslation();
  const [enlargedKind, setEnlargedKind] = useState<string | null>(null);
  return (
    <div className="grid grid-cols-2 gap-3">
      {KYC_PHOTO_KINDS.map(kind => (
        <button
          key={kind}
          type="button"
          aria-pressed={kind === enlargedKind}
          onClick={() => setEnlargedKind(kind === enlargedKind ? null : kind)}
          className="cursor-zoom-in rounded-lg border bg-recess p-2 text-xs text-secondary aria-pressed:col-span-2 aria-pressed:cursor-zoom-out"
        >
          <img src={photos[kind]} alt="" className="mb-2 aspect-3/2 w-full object-contain" />
          {t(`kyc.photoKinds.${kind}`)}
        </button>
      ))}
    </div>
  );
}
