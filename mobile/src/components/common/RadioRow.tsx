import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactElement } from 'react';
import Icon from './Icon';
import ListRow from './ListRow';

type Props = Pick<ComponentProps<typeof ListRow>, 'label' | 'hint' | 'icon' | 'onPress'> & {
  isSelected: boolean;
};

export default function RadioRow({ isSelected, ...rowProps }: Props): ReactElement {
  const indicator = isSelected ? (
    <Icon glyph={CircleCheck} size={20} tone="gold" />
  ) : (
    <Icon glyph={Circle} size={20} tone="faint" />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}
