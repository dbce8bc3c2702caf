import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../api/usePagedQuery';
import { spacing } from '../../theme';
import Button from './Button';
import ErrorNotice from './ErrorNotice';

type Pages = Pick<
  PagedQuery<unknown>,
  'hasNextPage' | 'isFetching' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'error'
> & { fetchNextPage: () => unknown };

type Props = { pages: Pages };

/** Ends a paged list: loads the next page on request, and shows why that failed. */
export default function PageFooter({ pages }: Props): ReactElement | null {
  const { t } = useTranslation('common');
  return pages.hasNextPage ? (
    <View style={styles.footer}>
      <ErrorNotice error={pages.isFetchNextPageError ? pages.error : null} />
      <Button
        kind="secondary"
        isCompact
        label={t('loadMore')}
        isBusy={pages.isFetchingNextPage}
        onPress={pages.fetchNextPage}
      />
    </View>
  ) : null;
}

/** For a list's `onEndReached`. */
export function loadNextPage(pages: Pages): void {
  if (pages.hasNextPage && !pages.isFetching && !pages.isFetchNextPageError) {
    pages.fetchNextPage();
  }
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
