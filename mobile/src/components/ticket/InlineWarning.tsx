import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

type Props = { message: string };

export default function InlineWarning({ message }: Props): ReactElement {
  return (
    <Row aria-live="polite">
      <Icon glyph={TriangleAlert} size={14} tone="caution" />
      <AppText variant="caption" tone="caution" style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
