import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import Row from '../common/Row';
import ScreenHeader from '../common/ScreenHeader';

type Props = { stage: (typeof STAGES)[number]; onBack: () => void; actions?: ReactElement };

const STAGES = ['profile', 'identity', 'bank'] as const;

/** The header of every onboarding screen: its title, and how far along the three steps it is. */
export default function StepHeader({ stage, onBack, actions }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const stageIndex = STAGES.indexOf(stage);
  return (
    <>
      <ScreenHeader
        title={t(`stages.${stage}`)}
        subtitle={t('stepCount', { step: stageIndex + 1, total: STAGES.length })}
        onBack={onBack}
        actions={actions}
      />
      <Row aria-hidden gap="xs" style={styles.track}>
        {STAGES.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stageIndex ? styles.reached : null]} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  segment: { flex: 1, height: 3, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.gold },
});
