import { NEWS_CATEGORIES, type NewsItem } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormDialog from '../../components/dialog/FormDialog';
import SelectField from '../../components/form/SelectField';
import TextAreaField from '../../components/form/TextAreaField';
import TextField from '../../components/form/TextField';
import { articleInputSchema, getArticleValues } from './articleForm';
import ArticlePreview from './ArticlePreview';
import RecommendationFields from './RecommendationFields';

type Props = { article?: NewsItem; tickSize?: number };

export default function ArticleDialog({ article, tickSize }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="saveArticle"
      defaultValues={getArticleValues(article, tickSize)}
      inputSchema={articleInputSchema}
      title={t(article ? 'articles.editTitle' : 'articles.add')}
      description={t(
        article?.status === 'Published' ? 'publication.liveHint' : 'publication.draftHint',
      )}
      isWide
    >
      <div className="grid gap-6 lg:grid-cols-[1fr_22rem]">
        <div className="flex flex-col gap-3">
          <TextField name="title" label={t('articles.title')} />
          <div className="grid gap-3 sm:grid-cols-3">
            <SelectField
              name="category"
              label={t('articles.category')}
              values={NEWS_CATEGORIES}
              getLabel={category => t(`newsCategories.${category}`)}
            />
            <TextField name="authorRole" label={t('articles.authorRole')} />
            <TextField
              name="symbols"
              label={t('articles.symbols')}
              hint={t('articles.symbolsHint')}
            />
          </div>
          <TextAreaField
            name="markdown"
            label={t('articles.body')}
            hint={t('articles.bodyHint')}
            rows={8}
          />
          <RecommendationFields />
        </div>
        <ArticlePreview />
      </div>
    </FormDialog>
  );
}
