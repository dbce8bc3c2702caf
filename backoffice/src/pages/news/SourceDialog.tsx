import { MACRO_FREQUENCIES, MACRO_TRANSFORMS, NEWS_CATEGORIES, type NewsSource } from '@phusa/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormDialog from '../../components/dialog/FormDialog';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { codeInput, createListInput } from '../../forms/inputs';

const KINDS: NewsSource['kind'][] = ['Feed', 'Series'];

const EMPTY_SOURCE = {
  kind: 'Feed',
  name: '',
  url: '',
  category: 'Macro',
  nameVi: '',
  unit: '',
  frequency: 'Monthly',
  transform: 'Level',
};

const inputSchema = z.looseObject({ productCodes: createListInput(codeInput) });

export default function SourceDialog({ source }: { source?: NewsSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="saveNewsSource"
      defaultValues={{
        ...EMPTY_SOURCE,
        id: crypto.randomUUID(),
        ...source,
        expected: source ?? null,
        productCodes: source?.kind === 'Feed' ? source.productCodes.join(', ') : '',
      }}
      inputSchema={inputSchema}
      title={t(source ? 'sources.editTitle' : 'sources.add')}
      description={t('sources.editHint')}
    >
      {source ? null : (
        <SelectField
          name="kind"
          label={t('common.kind')}
          values={KINDS}
          getLabel={kind => t(`sources.kinds.${kind}`)}
        />
      )}
      <TextField name="url" label={t('sources.url')} type="url" />
      <TextField name="name" label={t('sources.name')} />
      <KindFields />
    </FormDialog>
  );
}

function KindFields(): ReactElement {
  return useWatch({ name: 'kind' }) === 'Feed' ? <FeedFields /> : <SeriesFields />;
}

function FeedFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        name="category"
        label={t('articles.category')}
        values={NEWS_CATEGORIES.filter(category => category !== 'Expert')}
        getLabel={category => t(`newsCategories.${category}`)}
      />
      <TextField
        name="productCodes"
        label={t('sources.productCodes')}
        hint={t('sources.productCodesHint')}
      />
    </>
  );
}

function SeriesFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="grid grid-cols-2 gap-4">
      <TextField name="nameVi" label={t('columns.nameVi.label')} />
      <TextField name="unit" label={t('sources.unit')} hint={t('sources.unitHint')} />
      <SelectField
        name="frequency"
        label={t('sources.frequency')}
        values={MACRO_FREQUENCIES}
        getLabel={frequency => t(`sources.frequencies.${frequency}`)}
      />
      <SelectField
        name="transform"
        label={t('sources.transform')}
        values={MACRO_TRANSFORMS}
        getLabel={transform => t(`sources.transforms.${transform}`)}
      />
    </div>
  );
}
