import type { Contract } from '@phusa/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import IconButton from '../common/IconButton';

type Props = {
  contract: Contract;
  isWatched: boolean;
  /** Null disables the button. */
  onToggle: ((contract: Contract) => void) | null;
};

export default function StarButton({ contract, isWatched, onToggle }: Props): ReactElement {
  const { t } = useTranslation('markets');
  const name = useFormatters().formatContractName(contract);
  return (
    <IconButton
      icon={Star}
      label={t(isWatched ? 'removeStar' : 'addStar', { name })}
      tone={isWatched ? 'gold' : 'faint'}
      isFilled={isWatched}
      isDisabled={!onToggle}
      onPress={() => onToggle?.(contract)}
    />
  );
}
