import { getOnboardingStep, type OnboardingStep } from '@phusa/core';
import { usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CenteredMessage from '../../components/auth/CenteredMessage';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import BankStep from '../../components/onboarding/BankStep';
import CameraAccess from '../../components/onboarding/CameraAccess';
import IdDetailsStep from '../../components/onboarding/IdDetailsStep';
import PhotoStep from '../../components/onboarding/PhotoStep';
import ProfileStep from '../../components/onboarding/ProfileStep';
import type { RootScreenProps } from '../../navigation/types';
import { useUser } from '../../store/session';

/** Shows the first unfinished step. Progress is on the server, so it survives leaving at any point. */
export default function OnboardingScreen({
  navigation,
}: RootScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const user = useUser();
  const [revisitedStep, setRevisitedStep] = useState<OnboardingStep | null>(null);
  const step = revisitedStep ?? getOnboardingStep(user);
  const resumeCurrentStep = (): void => setRevisitedStep(null);
  const goBack = revisitedStep ? resumeCurrentStep : navigation.goBack;
  usePreventRemove(revisitedStep !== null, resumeCurrentStep);

  switch (step) {
    case 'profile':
      return <ProfileStep onBack={goBack} onDone={resumeCurrentStep} />;
    case 'idFront':
    case 'idBack':
    case 'selfie':
      return (
        <CameraAccess onBack={goBack}>
          <PhotoStep key={step} kind={step} onBack={goBack} onDone={resumeCurrentStep} />
        </CameraAccess>
      );
    case 'idDetails':
      return <IdDetailsStep onBack={goBack} onRetake={setRevisitedStep} />;
    case 'bank':
      return <BankStep onBack={goBack} onEditProfile={() => setRevisitedStep('profile')} />;
    case 'submitted': {
      const outcome = user.kycState === 'Active' ? 'Active' : 'Pending';
      const openAccountTab = (): void => navigation.popTo('Tabs', { screen: 'Account' });
      return (
        <Screen footer={<Button label={t('common:done')} onPress={openAccountTab} />}>
          <CenteredMessage
            icon={CircleCheck}
            tone="up"
            title={t(`submitted.${outcome}.title`)}
            text={t(`submitted.${outcome}.text`)}
          />
        </Screen>
      );
    }
  }
}
