import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

type Props = {
  title: string;
  subtitle?: string;
  /** Shows the back button. A tab has none. */
  onBack?: () => void;
  actions?: ReactNode;
};

export default function ScreenHeader({ title, subtitle, onBack, actions }: Props): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View style={[styles.header, onBack ? null : styles.withoutBack]}>
      {onBack ? <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack} /> : null}
      <View style={styles.titles}>
        <AppText role="heading" variant={onBack ? 'header' : 'title'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 54, padding: spacing.xs },
  withoutBack: { paddingLeft: spacing.lg },
  titles: { flex: 1 },
});
