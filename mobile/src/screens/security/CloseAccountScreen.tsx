import { type ClosureBlocker, listClosureBlockers } from '@phusa/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCallable } from '../../api/useCallable';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Icon from '../../components/common/Icon';
import PendingState from '../../components/common/PendingState';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { useSessionController } from '../../session/controllerContext';
import { useAccount } from '../../store/portfolio';
import { useSession, useUser } from '../../store/session';

const CONDITIONS: ClosureBlocker[] = ['HasPositions', 'HasOpenOrders', 'HasBalance'];

export default function CloseAccountScreen({
  navigation,
}: RootScreenProps<'CloseAccount'>): ReactElement {
  const { t } = useTranslation(['security', 'refusals']);
  const account = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const blockers = account.data ? listClosureBlockers(account.data) : null;
  const holder = useUser().kycState === 'Active' ? 'client' : 'applicant';

  const footer = (
    <Button
      kind="danger"
      label={t('close.action')}
      isDisabled={blockers?.length !== 0}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('close.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      {blockers ? (
        <Card title={t('close.conditionsTitle')} gap="sm">
          {CONDITIONS.map(condition => {
            const isMet = !blockers.includes(condition);
            return (
              <Row key={condition}>
                <Icon glyph={isMet ? CircleCheck : CircleX} tone={isMet ? 'up' : 'down'} />
                <AppText style={styles.condition}>
                  {t(isMet ? `close.conditions.${condition}` : `refusals:${condition}`)}
                </AppText>
              </Row>
            );
          })}
        </Card>
      ) : (
        <PendingState source={account} />
      )}
      <Card title={t('close.deletedTitle')}>
        <AppText tone="secondary">{t(`close.deleted.${holder}`)}</AppText>
      </Card>
      <Card title={t('close.keptTitle')}>
        <AppText tone="secondary">{t(`close.kept.${holder}`)}</AppText>
      </Card>
      {isSheetOpen ? <CloseAccountSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </Screen>
  );
}

function CloseAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('security');
  const { reauthenticate } = useSession();
  const { signOut } = useSessionController();
  const closure = useCallable('closeAccount');

  async function closeAccount(): Promise<void> {
    if (await reauthenticate(t('close.title'))) {
      closure.mutate({}, { onSuccess: () => signOut('accountClosed') });
    }
  }

  return (
    <ConfirmSheet
      title={t('close.confirmTitle')}
      message={t('close.confirmMessage')}
      confirmLabel={t('close.confirm')}

      isBusy={closure.isPending}
      error={closure.error}
      onConfirm={closeAccount}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  condition: { flex: 1 },
});
