import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/session';
import ErrorNotice from '../common/ErrorNotice';
import SwitchRow from '../common/SwitchRow';

export default function ConfirmOnTradeSwitch(): ReactElement {
  const { t } = useTranslation('security');
  const { user, reauthenticate, updatePreferences } = useSession();
  const change = useMutation({
    async mutationFn(confirmOnTrade: boolean) {
      if (confirmOnTrade || (await reauthenticate(t('confirmOnTrade.turnOff')))) {
        await updatePreferences({ confirmOnTrade });
      }
    },
  });
  return (
    <>
      <SwitchRow
        icon={ShieldCheck}
        label={t('confirmOnTrade.label')}
        hint={t('confirmOnTrade.hint')}
        value={user.confirmOnTrade}
        onChange={change.mutate}
      />
      <ErrorNotice error={change.error} />
    </>
  );
}
