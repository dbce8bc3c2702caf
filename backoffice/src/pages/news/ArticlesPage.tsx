import type { Contract, NewsItem, Recommendation } from '@phusa/core';
import { Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedDocument } from '../../api/listeners';
import { ARTICLE_SCOPES, type ArticleScope, useArticles } from '../../api/news';
import Captioned from '../../components/common/Captioned';
import ListPage from '../../components/common/ListPage';
import SegmentedControl from '../../components/common/SegmentedControl';
import DialogButton from '../../components/dialog/DialogButton';
import Price from '../../components/values/Price';
import SideLabel from '../../components/values/SideLabel';
import { formatDateTime } from '../../utils/vietnamTime';
import ArticleDialog from './ArticleDialog';
import PublicationButton from './PublicationButton';
import PublicationTag from './PublicationTag';

export default function ArticlesPage(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ArticleScope>('analysts');
  return (
    <ListPage
      section="articles"
      actions={
        <DialogButton kind="primary" icon={Plus} dialog={<ArticleDialog />}>
          {t('articles.add')}
        </DialogButton>
      }
      filters={
        <SegmentedControl
          label={t('articles.scope')}
          values={ARTICLE_SCOPES}
          selected={scope}
          getLabel={value => t(`articles.scopes.${value}`)}
          onSelect={setScope}
        />
      }
      list={useArticles(scope)}
      getKey={article => article.id}
      columns={[
        {
          header: t('articles.title'),
          render: ({ title, category, authorRole }) => (
            <Captioned caption={`${t(`newsCategories.${category}`)} · ${authorRole}`}>
              <b>{title}</b>
            </Captioned>
          ),
        },
        {
          header: t('articles.recommendation'),
          render: ({ recommendation }) =>
            recommendation ? <RecommendationSummary recommendation={recommendation} /> : null,
        },
        { header: t('common.status'), render: ({ status }) => <PublicationTag status={status} /> },
        { header: t('articles.updated'), render: ({ updatedAt }) => formatDateTime(updatedAt) },
      ]}
      renderActions={article => (
        <>
          <PublicationButton callable="setArticleStatus" item={article} />
          {article.recommendation ? (
            <EditRecommendationButton article={article} symbol={article.recommendation.symbol} />
          ) : (
            <DialogButton
              disabled={article.sourceId !== null}
              dialog={<ArticleDialog article={article} />}
            >
              {t('common.edit')}
            </DialogButton>
          )}
        </>
      )}
    />
  );
}

function RecommendationSummary({
  recommendation,
}: {
  recommendation: Recommendation;
}): ReactElement {
  const { t } = useTranslation();
  const { side, symbol, entry, validUntil } = recommendation;
  return (
    <Captioned caption={`${t('articles.validUntil')} ${formatDateTime(validUntil)}`}>
      <SideLabel side={side} /> {symbol} · <Price symbol={symbol} ticks={entry} />
    </Captioned>
  );
}

/** The stored prices are ticks, so the editor waits for the contract's tick size. */
function EditRecommendationButton({
  article,
  symbol,
}: {
  article: NewsItem;
  symbol: string;
}): ReactElement {
  const { t } = useTranslation();
  const { data: contract } = useCachedDocument<Contract>(`contracts/${symbol}`);
  return (
    <DialogButton
      disabled={!contract}
      dialog={<ArticleDialog article={article} tickSize={contract?.tickSize} />}
    >
      {t('common.edit')}
    </DialogButton>
  );
}
