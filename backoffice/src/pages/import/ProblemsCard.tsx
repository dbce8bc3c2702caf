import { MISSING_VALUE } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getColumnHeader } from '../../catalogue/contractRow';
import type { ImportPlan } from '../../catalogue/planImport';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import Table from '../../components/common/Table';

type Props = { fileName: string; plan: ImportPlan };

const MAX_SHOWN_PROBLEMS = 100;

export default function ProblemsCard({ fileName, plan: { problems } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={fileName}>
      <Notice tone="negative">{t('import.problemSummary', { total: problems.length })}</Notice>
      <Table
        label={t('import.problems')}
        rows={problems.slice(0, MAX_SHOWN_PROBLEMS)}
        getKey={(_, index) => index}
        columns={[
          { header: t('import.row'), render: problem => problem.rowNumber },
          {
            header: t('import.column'),
            render: ({ column }) =>
              column ? <code>{getColumnHeader(column)}</code> : MISSING_VALUE,
          },
          { header: t('import.value'), render: ({ value }) => <b>{value || MISSING_VALUE}</b> },
          {
            header: t('import.fix'),
            render: ({ rule, limit }) => t(`inputRules.${rule}`, { limit }),
          },
        ]}
      />
      {problems.length > MAX_SHOWN_PROBLEMS ? (
        <p className="text-secondary">{t('import.firstProblems', { limit: MAX_SHOWN_PROBLEMS })}</p>
      ) : null}
    </Card>
  );
}
