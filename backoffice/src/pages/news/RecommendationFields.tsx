import { formatPrice, getMarkPrice, SIDES } from '@phusa/core';
import { type ReactElement, useId } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLiveMarket } from '../../api/market';
import CheckboxField from '../../components/form/CheckboxField';
import DateField from '../../components/form/DateField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { useLocale } from '../../i18n';
import { PRICE_FIELDS } from './articleForm';

export default function RecommendationFields(): ReactElement {
  const { t } = useTranslation();
  const hasRecommendation: boolean = useWatch({ name: 'hasRecommendation' });
  return (
    <>
      <CheckboxField name="hasRecommendation" label={t('articles.hasRecommendation')} />
      {hasRecommendation ? (
        <div className="grid gap-3 sm:grid-cols-[1fr_1fr_14rem]">
          <SymbolField />
          <SelectField
            name="recommendation.side"
            label={t('articles.side')}
            values={SIDES}
            getLabel={side => t(`sides.${side}`)}
          />
          <DateField
            name="recommendation.validUntil"
            label={t('articles.validUntil')}
            type="datetime-local"
          />
          {PRICE_FIELDS.map(field => (
            <TextField
              key={field}
              name={`recommendation.${field}`}
              label={t(`articles.${field}`)}
            />
          ))}
        </div>
      ) : null}
    </>
  );
}

function SymbolField(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const listId = useId();
  const { data: market } = useLiveMarket();
  const symbol: string = useWatch({ name: 'recommendation.symbol' }).toUpperCase();
  const contract = market?.contracts.get(symbol);
  const hint =
    contract &&
    t('articles.quoteHint', {
      last: formatPrice(getMarkPrice(market?.quotes.get(symbol)), contract.tickSize, locale),
      tick: formatPrice(1, contract.tickSize, locale),
    });
  return (
    <>
      <TextField
        name="recommendation.symbol"
        label={t('common.contract')}
        hint={hint}
        list={listId}
      />
      <datalist id={listId}>
        {[...(market?.contracts.keys() ?? [])].map(value => (
          <option key={value} value={value} />
        ))}
      </datalist>
    </>
  );
}
