import { NEWS_CATEGORIES, type NewsCategory } from '@phusa/core';
import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNewestItemStream, useNewsPages } from '../../api/news';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import PageFooter, { loadNextPage } from '../../components/common/PageFooter';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import UnderlineTabs from '../../components/common/UnderlineTabs';
import MacroStrip from '../../components/news/MacroStrip';
import NewsRow from '../../components/news/NewsRow';
import NextReportRow from '../../components/news/NextReportRow';
import type { TabScreenProps } from '../../navigation/types';
import { useStream } from '../../store/useStream';
import { spacing } from '../../theme';

export default function NewsScreen({ navigation }: TabScreenProps<'News'>): ReactElement {
  const { t } = useTranslation('news');
  const [category, setCategory] = useState<NewsCategory>('Macro');
  const pages = useNewsPages(category);
  const newestItems = useStream(getNewestItemStream(category)).data;
  const isOutdated = newestItems && pages.data && newestItems[0]?.id !== pages.data[0]?.id;
  const { refetch } = pages;

  useEffect(() => {
    if (isOutdated) {
      void refetch();
    }
  }, [isOutdated, newestItems, refetch]);

  const openCalendar = (): void => navigation.navigate('Calendar');
  const header = (
    <ScreenHeader
      title={t('title')}
      actions={
        <IconButton icon={CalendarDays} label={t('calendar.title')} onPress={openCalendar} />
      }
    />
  );
  const tabs = NEWS_CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) }));

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={pages.data}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <NewsRow item={item} onPress={id => navigation.navigate('Article', { id })} />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <MacroStrip />
            <NextReportRow onPress={openCalendar} />
            <UnderlineTabs tabs={tabs} value={category} onChange={setCategory} />
          </View>
        }
        ListEmptyComponent={
          pages.data ? (
            <EmptyState icon={Newspaper} title={t('empty.title')} hint={t('empty.hint')} />
          ) : (
            <PendingState source={pages} />
          )
        }
        ListFooterComponent={<PageFooter pages={pages} />}
        refreshing={false}
        onRefresh={refetch}
        onEndReached={() => loadNextPage(pages)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  listHeader: { gap: spacing.sm, paddingVertical: spacing.xs },
});
