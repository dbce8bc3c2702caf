import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AVERAGE_KINDS,
  getAverageName,
  MAX_AVERAGE_PERIOD,
  type MovingAverage,
} from '../../chart/settings';
import { spacing } from '../../theme';
import Button from '../common/Button';
import TextField from '../common/TextField';
import { parseCount } from '../ticket/fieldValues';

type Props = { averages: MovingAverage[]; onAdd: (average: MovingAverage) => void };

/** Adds a simple or an exponential moving average of the typed period. */
export default function AverageForm({ averages, onAdd }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { control, clearErrors, setError } = useForm({ defaultValues: { period: '50' } });
  const { field, fieldState } = useController({
    control,
    name: 'period',
    rules: { onChange: () => clearErrors() },
  });

  function addAverage(kind: MovingAverage['kind']): void {
    const period = parseCount(field.value, MAX_AVERAGE_PERIOD);
    if (period === null) {
      setError('period', { message: t('averages.invalidPeriod', { max: MAX_AVERAGE_PERIOD }) });
    } else if (averages.some(average => average.kind === kind && average.period === period)) {
      const name = getAverageName({ kind, period });
      setError('period', { message: t('averages.duplicate', { name }) });
    } else {
      clearErrors();
      onAdd({ kind, period });
    }
  }

  return (
    <TextField
      label={t('averages.period')}
      keyboardType="number-pad"
      selectTextOnFocus
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      trailing={AVERAGE_KINDS.map(kind => (
        <Button
          key={kind}
          kind="link"
          icon={Plus}
          label={kind}
          accessibilityLabel={t('averages.add', { kind })}
          onPress={() => addAverage(kind)}
          style={styles.button}
        />
      ))}
    />
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingRight: spacing.md },
});
