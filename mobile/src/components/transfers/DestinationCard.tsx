import type { BankLink, Refusal } from '@phusa/core';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import RadioRow from '../common/RadioRow';
import { formatDestination } from './transferDisplay';

type Props = {
  links: BankLink[];
  selectedId: string;
  /** Why the selected link cannot receive money yet. */
  refusal: Refusal | null;
  onSelect: (id: string) => void;
};

export default function DestinationCard({
  links,
  selectedId,
  refusal,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const getErrorMessage = useErrorMessage();
  const navigation = useRootNavigation();
  const manageButton = (
    <Button
      kind="link"
      label={t('withdraw.manageLinks')}
      onPress={() => navigation.navigate('BankLinks')}
    />
  );
  return (
    <Card title={t('withdraw.destination')} action={manageButton} gap="xs" style={styles.card}>
      <View role="radiogroup" aria-label={t('withdraw.destination')}>
        {links.map(link => (
          <RadioRow
            key={link.id}
            icon={Landmark}
            label={formatDestination(link)}
            hint={link.holderName}
            isSelected={link.id === selectedId}
            onPress={() => onSelect(link.id)}
          />
        ))}
      </View>
      {refusal ? <Notice tone="caution" message={getErrorMessage(refusal)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
});
