import { parseDateCell } from '@phusa/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../i18n';
import TextField from './TextField';

type Props = { name: string; label: string; type: 'date' | 'datetime-local' };

/** Echoes the date in words, because the browser's own language decides the order of day and month. */
export default function DateField(props: Props): ReactElement {
  const locale = useLocale();
  const { value: date } = parseDateCell(useWatch({ name: props.name }), null);
  const hint = date
    ? new Date(date).toLocaleDateString(locale, { dateStyle: 'full', timeZone: 'UTC' })
    : undefined;
  return <TextField {...props} hint={hint} />;
}
