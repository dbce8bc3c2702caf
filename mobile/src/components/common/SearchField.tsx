import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

export default function SearchField({ label, value, onChangeText }: Props): ReactElement {
  const { t } = useTranslation('common');
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon glyph={Search} size={16} />
        </View>
      }
      trailing={
        value ? (
          <IconButton
            icon={X}
            tone="secondary"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
});
