import type { NewsSource } from '@phusa/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewsSources } from '../../api/news';
import Captioned from '../../components/common/Captioned';
import ListPage from '../../components/common/ListPage';
import Tag from '../../components/common/Tag';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import { formatDateTime } from '../../utils/vietnamTime';
import SourceDialog from './SourceDialog';

export default function SourcesPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="sources"
      actions={
        <DialogButton kind="primary" icon={Plus} dialog={<SourceDialog />}>
          {t('sources.add')}
        </DialogButton>
      }
      list={useNewsSources()}
      getKey={source => source.id}
      columns={[
        {
          header: t('sources.name'),
          render: ({ name, url }) => (
            <Captioned caption={<span className="wrap-anywhere">{url}</span>}>
              <b>{name}</b>
            </Captioned>
          ),
        },
        { header: t('common.kind'), render: ({ kind }) => t(`sources.kinds.${kind}`) },
        {
          header: t('sources.lastRun'),
          render: ({ lastRun }) => formatDateTime(lastRun?.finishedAt ?? null),
        },
        { header: t('sources.result'), render: ({ lastRun }) => <RunResult lastRun={lastRun} /> },
      ]}
      renderActions={source => (
        <>
          <DialogButton dialog={<DeleteDialog source={source} />}>
            {t('sources.delete')}
          </DialogButton>
          <DialogButton dialog={<SourceDialog source={source} />}>{t('common.edit')}</DialogButton>
        </>
      )}
    />
  );
}

function RunResult({ lastRun }: Pick<NewsSource, 'lastRun'>): ReactElement {
  const { t } = useTranslation();
  if (!lastRun) {
    return <Tag>{t('sources.notRead')}</Tag>;
  }
  const { error, itemCount, changedCount } = lastRun;
  return (
    <Captioned caption={error ?? t('sources.counts', { itemCount, changedCount })}>
      <Tag tone={error ? 'negative' : 'positive'}>
        {t(error ? 'sources.failed' : 'sources.succeeded')}
      </Tag>
    </Captioned>
  );
}

function DeleteDialog({ source }: { source: NewsSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="deleteNewsSource"
      defaultValues={{ id: source.id }}
      title={t('sources.deleteTitle', { name: source.name })}
      description={t('sources.deleteHint')}
      submitLabel={t('sources.delete')}
      submitKind="danger"
    />
  );
}
