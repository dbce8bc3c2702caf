import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { colors, MIN_TAP_SIZE, spacing } from '../../theme';
import ConnectionNotice from './ConnectionNotice';

type Props = {
  header?: ReactNode;
  children: ReactNode;
  /** Stays in view above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** For a footer with a scrolling part. It then leaves room for one field of the content. */
  isFooterShrinkable?: boolean;
  /** False for a screen that brings its own list or fills the space. It then gets no padding. */
  isScrollable?: boolean;
  /** Whether the screen shows live prices, and so must say when they are delayed. */
  hasPrices?: boolean;
};

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];
const ALL_EDGES: Edge[] = [...TAB_EDGES, 'bottom'];

export default function Screen({
  header,
  children,
  footer,
  isFooterShrinkable = false,
  isScrollable = true,
  hasPrices = false,
}: Props): ReactElement {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView edges={isTab ? TAB_EDGES : ALL_EDGES} style={styles.fill}>
        {header}
        <ConnectionNotice hasPrices={hasPrices} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={isFooterShrinkable ? styles.reservedContent : null}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, isFooterShrinkable ? styles.shrinkable : null]}>
            {footer}
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  reservedContent: { flex: 1, minHeight: MIN_TAP_SIZE + spacing.lg },
  shrinkable: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
