import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/ScreenHeader';

type Props = { screen: 'deposit' | 'withdraw' };

export default function TransferHeader({ screen }: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const navigation = useRootNavigation();
  return (
    <ScreenHeader
      title={t(`${screen}.title`)}
      subtitle={t(`${screen}.subtitle`)}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={History}
          label={t('history.open')}
          onPress={() => navigation.navigate('Transfers')}
        />
      }
    />
  );
}
