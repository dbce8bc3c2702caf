import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlossaryTerm } from '../../i18n/messages/glossary';
import AppText from './AppText';
import Sheet from './Sheet';
import Touchable from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'onPress'> & { term: GlossaryTerm };

/** Opens the plain explanation of a trading term. */
export default function TermButton({ term, ...touchableProps }: Props): ReactElement {
  const { t } = useTranslation('glossary');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} {...touchableProps} />
      {isOpen ? (
        <Sheet title={t(`terms.${term}.title`)} onClose={() => setIsOpen(false)}>
          <AppText tone="secondary">{t(`terms.${term}.text`)}</AppText>
        </Sheet>
      ) : null}
    </>
  );
}
