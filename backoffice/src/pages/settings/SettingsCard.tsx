import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../api/listeners';
import Card from '../../components/common/Card';
import Loaded from '../../components/common/Loaded';
import DialogButton from '../../components/dialog/DialogButton';

/** The settings are null until they are first saved. */
type Props<Settings> = {
  path: string;
  title: string;
  description: string;
  renderDialog: (settings: Settings | null) => ReactElement;
  children: (settings: Settings | null) => ReactElement;
};

export default function SettingsCard<Settings>({
  path,
  renderDialog,
  children,
  ...cardProps
}: Props<Settings>): ReactElement {
  const { t } = useTranslation();
  const source = useDocument<Settings>(path);
  const editButton =
    source.data === undefined ? null : (
      <DialogButton dialog={renderDialog(source.data)}>{t('common.edit')}</DialogButton>
    );
  return (
    <Card {...cardProps} actions={editButton}>
      <Loaded source={source}>{children}</Loaded>
    </Card>
  );
}
