import { KYC_PHOTO_KINDS, type KycPhotoKind } from '@phusa/core';
import { useQuery } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/client';
import { useDevice } from '../../store/platform';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import PendingState from '../common/PendingState';
import Screen from '../common/Screen';
import Sheet from '../common/Sheet';
import StepHeader from './StepHeader';

type Props = { onBack: () => void; onRetake: (kind: KycPhotoKind) => void };

/** Embeds the eKYC page. Its result arrives through the user's document, never from the page. */
export default function IdDetailsStep({ onBack, onRetake }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const { WebPage } = useDevice();
  const { callFunction } = useApiClient();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  // A new URL reloads the page and interrupts typing, so only the user asks for one.
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['kycPageUrl'],
    queryFn: () => callFunction('createKycPageUrl', {}),
    staleTime: Infinity,
    gcTime: 0,
  });
  const hasFailed = !isFetching && (isError || data?.url === failedUrl);
  const url = isFetching || hasFailed ? undefined : data?.url;

  const reloadButton = (
    <IconButton icon={RotateCw} label={t('idDetails.reload')} onPress={refetch} />
  );
  return (
    <Screen
      header={<StepHeader stage="identity" onBack={onBack} actions={reloadButton} />}
      footer={
        <Button
          kind="link"
          label={t('idDetails.retake')}
          onPress={() => setIsChoosingPhoto(true)}
        />
      }
      isScrollable={!url}
    >
      {url ? (
        <WebPage
          key={url}
          url={url}
          label={t('idDetails.pageTitle')}
          onLoadError={() => setFailedUrl(url)}
        />
      ) : (
        <PendingState source={{ isError: hasFailed, refetch }} />
      )}
      {isChoosingPhoto ? (
        <Sheet title={t('idDetails.retake')} onClose={() => setIsChoosingPhoto(false)}>
          {KYC_PHOTO_KINDS.map(kind => (
            <ListRow key={kind} label={t(`photos.${kind}.title`)} onPress={() => onRetake(kind)} />
          ))}
        </Sheet>
      ) : null}
    </Screen>
  );
}
