import ExternalLink from 'lucide-react-native/icons/external-link';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { getArticleStream } from '../../api/news';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import PendingState from '../../components/common/PendingState';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ArticleBody from '../../components/news/ArticleBody';
import RecommendationCard from '../../components/news/RecommendationCard';
import SymbolTag from '../../components/news/SymbolTag';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { useDevice } from '../../store/platform';
import { useStream } from '../../store/useStream';

export default function ArticleScreen({
  navigation,
  route,
}: RootScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation('news');
  const { formatDateTime } = useFormatters();
  const { crashReporter } = useDevice();
  const matches = useStream(getArticleStream(route.params.id));
  const article = matches.data?.[0];
  const header = (
    <ScreenHeader
      title={t(article ? `categories.${article.category}` : 'article.title')}
      onBack={navigation.goBack}
    />
  );

  if (!article) {
    return (
      <Screen header={header}>
        {matches.data ? (
          <EmptyState
            icon={Newspaper}
            title={t('article.unavailable.title')}
            hint={t('article.unavailable.hint')}
          />
        ) : (
          <PendingState source={matches} />
        )}
      </Screen>
    );
  }

  const { sourceUrl, symbols, recommendation } = article;
  const openLink = (url: string): Promise<void> =>
    Linking.openURL(url).catch(crashReporter.reportError);
  const footer = sourceUrl ? (
    <Button
      kind="secondary"
      icon={ExternalLink}
      label={t('article.readAtSource')}
      onPress={() => openLink(sourceUrl)}
    />
  ) : null;

  return (
    <Screen header={header} footer={footer} hasPrices={symbols.length > 0}>
      <AppText role="heading" variant="title">
        {article.title}
      </AppText>
      <Row isWrapping>
        <AppText variant="label">{article.authorRole}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatDateTime(article.publishedAt ?? article.updatedAt)}
        </AppText>
      </Row>
      <Row isWrapping gap="xs">
        {symbols.map(symbol => (
          <SymbolTag
            key={symbol}
            symbol={symbol}
            onPress={() => navigation.push('ContractDetail', { symbol })}
          />
        ))}
      </Row>
      {recommendation ? (
        <RecommendationCard
          recommendation={recommendation}
          onOpenTicket={ticket => navigation.push('OrderTicket', ticket)}
        />
      ) : null}
      <ArticleBody body={article.body} onPressLink={openLink} />
    </Screen>
  );
}
