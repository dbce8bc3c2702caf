import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import SheetWindow from './SheetWindow';

export type SheetFrameProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  isFullHeight?: boolean;
};

/** The scrim, panel and header around a `SheetBody`. */
export default function SheetFrame({
  title,
  onClose,
  children,
  isFullHeight,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const insetPadding = {
    paddingTop: insets.top + spacing.xl,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <SheetWindow label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, insetPadding]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight ? styles.fill : null,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.handle} />
          <Row style={styles.header}>
            <AppText role="heading" variant="section" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon={X} tone="secondary" label={t('dismiss')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
