import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueue } from '../../api/queues';
import { useCallableQuery } from '../../api/useCallable';
import ListPage from '../../components/common/ListPage';
import Loaded from '../../components/common/Loaded';
import Tag from '../../components/common/Tag';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import BankAccountFacts from '../../components/values/BankAccountFacts';
import ClientLink from '../../components/values/ClientLink';
import { formatDateTime } from '../../utils/vietnamTime';
import MaskedAccount from './MaskedAccount';
import RejectButton from './RejectButton';

export default function BankLinksPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="bankLinks"
      list={useQueue('bankLinks')}
      getKey={link => link.id}
      columns={[
        { header: t('common.time'), render: link => formatDateTime(link.createdAt) },
        { header: t('common.client'), render: link => <ClientLink userId={link.userId} /> },
        { header: t('bank.account'), render: link => <MaskedAccount account={link} /> },
        {
          header: t('bankLinks.origin'),
          render: link =>
            link.isFromOnboarding ? (
              <Tag>{t('bankLinks.fromOnboarding')}</Tag>
            ) : (
              <Tag tone="caution">{t('bankLinks.addedLater')}</Tag>
            ),
        },
      ]}
      renderActions={({ id }) => (
        <>
          <RejectButton
            callable="rejectBankLink"
            target={{ id }}
            title={t('bankLinks.rejectTitle')}
          />
          <DialogButton dialog={<VerifyDialog id={id} />}>{t('bankLinks.verify')}</DialogButton>
        </>
      )}
    />
  );
}

function VerifyDialog({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const bankAccount = useCallableQuery('getBankLinkAccount', { id });
  return (
    <FormDialog
      callable="verifyBankLink"
      defaultValues={{ id }}
      title={t('bankLinks.verifyTitle')}
      description={t('bankLinks.verifyHint')}
      submitLabel={t('bankLinks.verify')}
    >
      <Loaded source={bankAccount}>{account => <BankAccountFacts account={account} />}</Loaded>
    </FormDialog>
  );
}
