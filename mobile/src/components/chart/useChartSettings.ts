import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { type ChartSettings, parseChartSettings } from '../../chart/settings';
import { useDevice } from '../../store/platform';

export type UpdateChartSettings = (changes: Partial<ChartSettings>) => void;

const STORAGE_KEY = 'chartSettings';

/** Returns the settings saved on the device, null until they are read. Changes before that are ignored. */
export function useChartSettings(): [ChartSettings | null, UpdateChartSettings] {
  const { reportError } = useDevice().crashReporter;
  const [settings, setSettings] = useState<ChartSettings | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY)
      .catch(reportError)
      .then(json => setSettings(parseChartSettings(json ?? null)));
  }, [reportError]);

  useEffect(() => {
    if (settings) {
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(reportError);
    }
  }, [settings, reportError]);

  const updateSettings = useCallback<UpdateChartSettings>(
    changes => setSettings(current => current && { ...current, ...changes }),
    [],
  );
  return [settings, updateSettings];
}
