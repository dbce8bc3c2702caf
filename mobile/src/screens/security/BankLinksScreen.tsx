import { type BankLink, MAX_BANK_LINKS } from '@phusa/core';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getBankLinksStream } from '../../api/bankLinks';
import { useCallable } from '../../api/useCallable';
import BankLinkCard, { describeLink } from '../../components/bankLinks/BankLinkCard';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { useUser } from '../../store/session';
import { useStream } from '../../store/useStream';

export default function BankLinksScreen({
  navigation,
}: RootScreenProps<'BankLinks'>): ReactElement {
  const { t } = useTranslation('security');
  const user = useUser();
  const links = useStream(getBankLinksStream(user.id));
  const [linkToRemove, setLinkToRemove] = useState<BankLink | null>(null);
  const isActive = user.kycState === 'Active';

  const footer = (
    <>
      {isActive ? null : <Notice message={t('bankLinks.notActive')} />}
      <Button
        icon={Plus}
        label={t('bankLinks.add')}
        isDisabled={!isActive || (links.data?.length ?? 0) >= MAX_BANK_LINKS}
        onPress={() => navigation.navigate('AddBankLink')}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('bankLinks.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      {links.data ? null : <PendingState source={links} />}
      {links.data?.length === 0 ? (
        <EmptyState
          icon={Landmark}
          title={t('bankLinks.emptyTitle')}
          hint={t('bankLinks.emptyHint')}
        />
      ) : null}
      {links.data?.map(link => (
        <BankLinkCard
          key={link.id}
          link={link}
          onRemove={isActive ? () => setLinkToRemove(link) : undefined}
        />
      ))}
      <AppText variant="caption" tone="secondary">
        {t('bankLinks.rules', { limit: MAX_BANK_LINKS })}
      </AppText>
      {linkToRemove ? (
        <RemoveLinkSheet link={linkToRemove} onClose={() => setLinkToRemove(null)} />
      ) : null}
    </Screen>
  );
}

function RemoveLinkSheet({ link, onClose }: { link: BankLink; onClose: () => void }): ReactElement {
  const { t } = useTranslation('security');
  const removal = useCallable('removeBankLink');
  return (
    <ConfirmSheet
      title={t('bankLinks.removeTitle')}
      message={t('bankLinks.removeMessage', { account: describeLink(link) })}
      confirmLabel={t('bankLinks.remove')}

      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate({ id: link.id }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
