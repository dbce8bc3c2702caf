import { MISSING_VALUE } from '@phusa/core';
import { Eye } from 'lucide-react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../api/useCallable';
import Button from '../../components/common/Button';
import ErrorNotice from '../../components/common/ErrorNotice';
import FactList, { type Fact } from '../../components/common/FactList';
import SideLabel from '../../components/values/SideLabel';
import { PRICE_FIELDS } from './articleForm';
import previewStyles from './articlePreview.css?raw';

/** Shows the enclosing form's article with its body as the server would sanitise it. */
export default function ArticlePreview(): ReactElement {
  const { t } = useTranslation();
  const { title, authorRole, markdown, hasRecommendation, recommendation } = useWatch();
  const preview = useCallable('previewArticle');
  const isCurrent = preview.isSuccess && preview.variables.markdown === markdown;
  const recommendationFacts: Fact[] = [
    [
      t('articles.recommendation'),
      <>
        <SideLabel side={recommendation.side} /> {recommendation.symbol}
      </>,
    ],
    ...PRICE_FIELDS.map((field): Fact => [
      t(`articles.${field}`),
      recommendation[field] || MISSING_VALUE,
    ]),
  ];

  return (
    <div className="flex min-w-0 flex-col gap-3 rounded-xl border bg-page p-4">
      <Button
        icon={Eye}
        disabled={markdown.trim() === '' || preview.isPending || isCurrent}
        onClick={() => preview.mutate({ markdown })}
      >
        {t('articles.preview')}
      </Button>
      <ErrorNotice error={preview.error} />
      {preview.data ? (
        <>
          <div className="wrap-break-word">
            <h3 className="text-lg/6 font-semibold">{title}</h3>
            <p className="mt-1 text-xs text-secondary">{authorRole}</p>
          </div>
          {hasRecommendation ? <FactList facts={recommendationFacts} /> : null}
          <iframe
            title={t('articles.preview')}
            sandbox=""
            srcDoc={`<style>${previewStyles}</style>${preview.data.body}`}
            className="min-h-48 w-full flex-1"
          />
        </>
      ) : (
        <p className="m-auto text-center text-secondary">{t('articles.previewHint')}</p>
      )}
    </div>
  );
}
