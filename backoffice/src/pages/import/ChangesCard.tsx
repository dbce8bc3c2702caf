import { type ContractChange, type TermName } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../api/useCallable';
import { COLUMNS, formatContractRow } from '../../catalogue/contractRow';
import type { ImportPlan } from '../../catalogue/planImport';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ErrorNotice from '../../components/common/ErrorNotice';
import Notice from '../../components/common/Notice';
import Table from '../../components/common/Table';
import Tag from '../../components/common/Tag';
import ChangeList from '../../components/values/ChangeList';
import ContractName from '../../components/values/ContractName';

type Props = { fileName: string; plan: ImportPlan };

/** The preview of a new contract shows how these were read, since a misreading would cost money. */
const KEY_COLUMNS: TermName[] = [
  'contractSize',
  'tickSize',
  'initialMargin',
  'feePerLotVnd',
  'longCloseBy',
];

export default function ChangesCard({ fileName, plan }: Props): ReactElement {
  const { t } = useTranslation();
  const { changes, unchangedCount } = plan;
  const save = useCallable('saveContracts');
  const newCount = changes.filter(change => change.expected === null).length;

  if (save.isSuccess) {
    return <Notice tone="positive">{t('import.imported', { count: changes.length })}</Notice>;
  }
  if (changes.length === 0) {
    return <Notice tone="neutral">{t('import.noChanges', { fileName })}</Notice>;
  }
  return (
    <Card
      title={fileName}
      description={t('import.changeSummary', {
        newCount,
        changedCount: changes.length - newCount,
        unchangedCount,
      })}
      actions={
        <Button kind="primary" disabled={save.isPending} onClick={() => save.mutate({ changes })}>
          {save.isPending ? t('common.saving') : t('import.submit', { count: changes.length })}
        </Button>
      }
    >
      <ErrorNotice error={save.error} />
      <Table
        label={t('import.changes')}
        rows={changes}
        getKey={({ terms }) => terms.symbol}
        columns={[
          { header: t('common.contract'), render: ({ terms }) => <ContractName terms={terms} /> },
          {
            header: t('common.status'),
            render: ({ expected }) =>
              expected ? (
                <Tag tone="caution">{t('import.changed')}</Tag>
              ) : (
                <Tag tone="positive">{t('import.new')}</Tag>
              ),
          },
          { header: t('import.changes'), render: change => <TermChanges change={change} /> },
        ]}
      />
    </Card>
  );
}

function TermChanges({ change: { expected, terms } }: { change: ContractChange }): ReactElement {
  const { t } = useTranslation();
  const before = expected && formatContractRow(expected);
  const after = formatContractRow(terms);
  const columns = before ? COLUMNS.filter(column => before[column] !== after[column]) : KEY_COLUMNS;
  return (
    <ChangeList
      changes={columns.map(column => ({
        label: t(`columns.${column}.label`),
        before: before?.[column] ?? '',
        after: after[column],
      }))}
    />
  );
}
