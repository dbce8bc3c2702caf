import type { NewsItem } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';

type Props = { item: NewsItem; onPress: (id: string) => void };

const SHOWN_SYMBOL_COUNT = 3;

export default function NewsRow({ item, onPress }: Props): ReactElement {
  const { t } = useTranslation('news');
  const { formatDateTime } = useFormatters();
  const hiddenSymbolCount = item.symbols.length - SHOWN_SYMBOL_COUNT;
  const side = item.recommendation?.side;
  return (
    <Touchable onPress={() => onPress(item.id)} style={styles.row}>
      <AppText weight="medium">{item.title}</AppText>
      <AppText variant="caption" tone="secondary">
        {formatDateTime(item.publishedAt ?? item.updatedAt)} · {item.authorRole}
      </AppText>
      {item.symbols.length > 0 ? (
        <Row gap="xs" isWrapping>
          {side ? (
            <Tag label={t(`recommendation.tag.${side}`)} tone={side === 'Buy' ? 'up' : 'down'} />
          ) : null}
          {item.symbols.slice(0, SHOWN_SYMBOL_COUNT).map(symbol => (
            <Tag key={symbol} label={symbol} />
          ))}
          {hiddenSymbolCount > 0 ? <Tag label={`+${hiddenSymbolCount}`} /> : null}
        </Row>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
