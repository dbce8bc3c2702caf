import { MAX_CONTRACT_CHANGES } from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import { FileUp } from 'lucide-react';
import type { ChangeEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirebase } from '../../api/firebase';
import { readCatalogue } from '../../api/market';
import { COLUMNS, getColumnHeader } from '../../catalogue/contractRow';
import { parseSheet } from '../../catalogue/parseSheet';
import { planImport } from '../../catalogue/planImport';
import { MAX_FILE_MEGABYTES, readSheet } from '../../catalogue/readSheet';
import Card from '../../components/common/Card';
import ErrorNotice from '../../components/common/ErrorNotice';
import Notice from '../../components/common/Notice';
import Page from '../../components/common/Page';
import Table from '../../components/common/Table';
import ChangesCard from './ChangesCard';
import DownloadButtons from './DownloadButtons';
import ProblemsCard from './ProblemsCard';

export default function ImportPage(): ReactElement {
  const { t } = useTranslation();
  const { db } = useFirebase();
  const preview = useMutation({
    networkMode: 'always',
    mutationFn: async (file: File) => ({
      fileName: file.name,
      plan: planImport(parseSheet(await readSheet(file)), await readCatalogue(db)),
    }),
  });
  const PlanCard = preview.data?.plan.problems.length ? ProblemsCard : ChangesCard;

  function previewFile({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.length) {
      preview.mutate(target.files[0]);
    }
    // Otherwise choosing the same file again, once corrected, would fire no event.
    target.value = '';
  }

  return (
    <Page
      title={t('sections.import')}
      description={t('import.description')}
      actions={<DownloadButtons />}
    >
      <label className="relative flex flex-col items-center gap-1 rounded-lg border border-dashed border-outline bg-recess p-6 text-center focus-within:border-gold hover:border-gold">
        <FileUp size={22} className="mb-1 text-gold" />
        <span className="font-semibold">{t('import.chooseFile')}</span>
        <span className="text-secondary">
          {t('import.limits', { megabytes: MAX_FILE_MEGABYTES, rowCount: MAX_CONTRACT_CHANGES })}
        </span>
        <input
          type="file"
          accept=".csv,.xlsx"
          onChange={previewFile}
          className="absolute inset-0 size-full cursor-pointer opacity-0"
        />
      </label>
      {preview.isPending ? <Notice tone="neutral">{t('import.reading')}</Notice> : null}
      <ErrorNotice error={preview.error} />
      {preview.data ? <PlanCard key={preview.submittedAt} {...preview.data} /> : null}
      <Card title={t('import.format')} description={t('import.formatHint')}>
        <Table
          label={t('import.format')}
          rows={COLUMNS}
          getKey={column => column}
          columns={[
            {
              header: t('import.column'),
              render: column => <code>{getColumnHeader(column)}</code>,
            },
            { header: t('import.meaning'), render: column => t(`columns.${column}.label`) },
            {
              header: t('import.value'),
              render: column => (
                <span className="text-secondary">{t(`columns.${column}.hint`)}</span>
              ),
            },
          ]}
        />
      </Card>
    </Page>
  );
}
