import type { Contract } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRelatedNewsStream } from '../../api/news';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useStream } from '../../store/useStream';
import AppText from '../common/AppText';
import Card from '../common/Card';
import PendingState from '../common/PendingState';
import NewsRow from './NewsRow';

type Props = { contract: Contract };

export default function RelatedNews({ contract }: Props): ReactElement {
  const { t } = useTranslation('news');
  const navigation = useRootNavigation();
  const news = useStream(getRelatedNewsStream(contract.symbol));
  if (!news.data) {
    return <PendingState source={news} rowCount={1} />;
  }
  return (
    <Card title={t('related.title')}>
      {news.data.map(item => (
        <NewsRow key={item.id} item={item} onPress={id => navigation.push('Article', { id })} />
      ))}
      {news.data.length === 0 ? (
        <AppText variant="caption" tone="secondary">
          {t('related.empty')}
        </AppText>
      ) : null}
    </Card>
  );
}
