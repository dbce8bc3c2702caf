import { DEFAULT_RISK_SETTINGS, type RiskSettings } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FactList from '../../components/common/FactList';
import FormDialog from '../../components/dialog/FormDialog';
import TextField from '../../components/form/TextField';
import { createNumberInput } from '../../forms/inputs';
import SettingsCard from './SettingsCard';

const LEVELS = ['warningPct', 'liquidationPct'] as const;

const inputSchema = z.looseObject({
  warningPct: createNumberInput(),
  liquidationPct: createNumberInput(),
});

export default function ThresholdsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsCard<RiskSettings>
      path="settings/risk"
      title={t('thresholds.title')}
      description={t('thresholds.description')}
      renderDialog={settings => (
        <FormDialog
          callable="saveRiskSettings"
          defaultValues={{ ...formatLevels(settings), expected: settings }}
          inputSchema={inputSchema}
          title={t('thresholds.title')}
          description={t('thresholds.editHint')}
        >
          {LEVELS.map(level => (
            <TextField
              key={level}
              name={level}
              label={`${t(`thresholds.${level}`)} (%)`}
              inputMode="numeric"
            />
          ))}
        </FormDialog>
      )}
    >
      {settings => (
        <FactList
          facts={LEVELS.map(level => [
            t(`thresholds.${level}`),
            `${formatLevels(settings)[level]}%`,
          ])}
        />
      )}
    </SettingsCard>
  );
}

function formatLevels(settings: RiskSettings | null): Record<(typeof LEVELS)[number], string> {
  const { warningRatio, liquidationRatio } = settings ?? DEFAULT_RISK_SETTINGS;
  return {
    warningPct: (warningRatio * 100).toFixed(),
    liquidationPct: (liquidationRatio * 100).toFixed(),
  };
}
