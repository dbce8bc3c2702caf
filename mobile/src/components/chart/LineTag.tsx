import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, type Tone } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

type Props = { tone: Tone; icon?: LucideIcon; title: string; children: ReactNode };

/** The label of a price line: what the line is, then its figures. */
export default function LineTag({ tone, icon, title, children }: Props): ReactElement {
  return (
    <Row gap="xs" style={[styles.tag, { borderColor: colors[tone] }]}>
      {icon ? <Icon glyph={icon} size={12} tone={tone} /> : null}
      <AppText variant="micro" weight="semibold">
        <AppText variant="micro" tone={tone}>
          {`${title} · `}
        </AppText>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderWidth: 1,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
});
