import type { Contract } from '@phusa/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Watchlist } from '../../api/watchlist';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import TermLabel from '../common/TermLabel';
import MarketRow from './MarketRow';
import type { MarketSection } from './marketSections';

type Props = {
  sections: MarketSection[];
  watchlist: Watchlist;
  onSelect: (contract: Contract) => void;
};

/** A section is drawn as a card, but is split into items so that its rows are recycled. */
type ListItem = { key: string } & (
  | { kind: 'header' | 'footer'; section: MarketSection }
  | { kind: 'contract'; contract: Contract; section: MarketSection }
);

export default function MarketList({ sections, watchlist, onSelect }: Props): ReactElement {
  const { watchedContracts, canToggleWatched, toggleWatched } = watchlist;
  const firstFilledSection = sections.find(section => section.contracts.length > 0);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.kind) {
      case 'header':
        return (
          <SectionHeader
            id={item.section.id}
            explainsMargin={item.section === firstFilledSection}
            isEmpty={watchedContracts !== undefined && item.section.contracts.length === 0}
          />
        );
      case 'footer':
        return <View style={[styles.card, styles.footer]} />;
      case 'contract':
        return (
          <View testID={`market-row-${item.section.id}`} style={styles.card}>
            <MarketRow
              contract={item.contract}
              isWatched={watchedContracts?.includes(item.contract) ?? false}
              onSelect={onSelect}
              onToggleWatched={canToggleWatched(item.contract) ? toggleWatched : null}
            />
          </View>
        );
    }
  }

  return (
    <FlashList
      data={sections.flatMap(listItems)}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

function SectionHeader({
  id,
  isEmpty,
  explainsMargin,
}: {
  id: MarketSection['id'];
  isEmpty: boolean;
  explainsMargin: boolean;
}): ReactElement {
  const { t } = useTranslation('markets');
  return (
    <Row
      isSpread
      isWrapping
      style={[
        styles.card,
        styles.header,
        isEmpty ? styles.empty : null,
        explainsMargin ? styles.withTerm : null,
      ]}
    >
      <AppText role="heading" weight="semibold">
        {t(`sections.${id}`)}
      </AppText>
      {explainsMargin ? (
        <View style={styles.term}>
          <TermLabel term="margin" />
        </View>
      ) : null}
      <AppText variant={isEmpty ? 'caption' : 'micro'} tone={isEmpty ? 'secondary' : 'faint'}>
        {t(isEmpty ? 'watchlistHint' : 'columns')}
      </AppText>
    </Row>
  );
}

function listItems(section: MarketSection): ListItem[] {
  return [
    { kind: 'header', key: `${section.id}:header`, section },
    ...section.contracts.map((contract): ListItem => ({
      kind: 'contract',
      key: `${section.id}:${contract.symbol}`,
      contract,
      section,
    })),
    { kind: 'footer', key: `${section.id}:footer`, section },
  ];
}

const styles = StyleSheet.create({
  card: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  header: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  // The tap target overlaps the header's padding, so that every header has the same height.
  term: { marginLeft: 'auto', marginVertical: -spacing.md },
  withTerm: { justifyContent: 'flex-end' },
  empty: { paddingBottom: spacing.xs },
  footer: {
    height: radii.card,
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
