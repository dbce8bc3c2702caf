import { KYC_PHOTO_KINDS, type KycPhotoKind } from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import CameraIcon from 'lucide-react-native/icons/camera';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useCallable } from '../../api/useCallable';
import type { ViewfinderHandle } from '../../device/camera';
import { foregroundState } from '../../store/foreground';
import { useDevice } from '../../store/platform';
import { useObservable } from '../../store/useObservable';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Tag from '../common/Tag';
import StepHeader from './StepHeader';

type Props = { kind: KycPhotoKind; onBack: () => void; onDone: () => void };

/** The ID-1 card format, in millimetres. */
const CARD_ASPECT_RATIO = 85.6 / 53.98;

/** Takes one photo, lets the user check or retake it, and uploads it. */
export default function PhotoStep({ kind, onBack, onDone }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const { camera, crashReporter } = useDevice();
  const isForeground = useObservable(foregroundState);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const upload = useCallable('uploadKycPhoto');
  const capture = useMutation({
    mutationFn: async () => viewfinderRef.current?.capturePhoto(),
    onMutate: () => setHasCameraFailed(false),
    onError: handleCameraError,
  });
  const jpegBase64 = capture.data;

  function handleCameraError(error: Error): void {
    crashReporter.reportError(error);
    setHasCameraFailed(true);
  }

  function retakePhoto(): void {
    capture.reset();
    upload.reset();
  }

  const footer = jpegBase64 ? (
    <>
      <ErrorNotice error={upload.error} />
      <Row>
        <Button
          kind="secondary"
          label={t('photos.retake')}
          isDisabled={upload.isPending}
          onPress={retakePhoto}
          style={styles.action}
        />
        <Button
          label={t('photos.use')}
          isBusy={upload.isPending}
          onPress={() => upload.mutate({ kind, jpegBase64 }, { onSuccess: onDone })}
          style={styles.action}
        />
      </Row>
    </>
  ) : (
    <>
      {hasCameraFailed ? <Notice tone="down" message={t('photos.captureFailed')} /> : null}
      <Button
        icon={CameraIcon}
        label={t('photos.capture')}
        isBusy={capture.isPending}
        onPress={capture.mutate}
      />
    </>
  );

  const title = t(`photos.${kind}.title`);
  const count = { number: KYC_PHOTO_KINDS.indexOf(kind) + 1, total: KYC_PHOTO_KINDS.length };
  return (
    <Screen
      header={<StepHeader stage="identity" onBack={onBack} />}
      footer={footer}
      isScrollable={false}
    >
      <View style={styles.instructions}>
        <Row isSpread isWrapping>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <Tag label={t('photos.count', count)} />
        </Row>
        <AppText tone="secondary" aria-live="polite">
          {t(jpegBase64 ? 'photos.checkHint' : `photos.${kind}.hint`)}
        </AppText>
      </View>
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinderRef}
          subject={kind}
          isActive={isForeground && !jpegBase64}
          onError={handleCameraError}
        />
        {jpegBase64 ? (
          <Image
            aria-label={title}
            source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View style={[styles.guide, kind === 'selfie' ? styles.faceGuide : styles.cardGuide]} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  viewfinder: {
    flex: 1,
    // No taller than the photo's 3:4, so that its sides are not cropped.
    maxHeight: 480,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.recess,
  },
  guide: {
    borderWidth: 2,
    borderColor: colors.gold,
    // Dims everything outside the guide.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  cardGuide: {
    width: '92%',
    maxHeight: '92%',
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.sheet,
  },
  faceGuide: { height: '86%', maxHeight: 340, aspectRatio: 0.78, borderRadius: '50%' },
  action: { flexGrow: 1, flexShrink: 1 },
});
