import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Page from '../../components/common/Page';
import ClientField, {
  clientInputSchema,
  EMPTY_CLIENT_VALUES,
} from '../../components/form/ClientField';
import { useSchemaForm } from '../../forms/useSchemaForm';

export default function ClientSearchPage(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useSchemaForm(clientInputSchema, EMPTY_CLIENT_VALUES);
  const openClient = form.handleSubmit(({ userId }) => navigate(`/clients/${userId}`));
  return (
    <Page title={t('sections.clients')} description={t('clients.description')}>
      <form noValidate onSubmit={openClient} className="max-w-md">
        <Card>
          <FormProvider {...form}>
            <ClientField />
          </FormProvider>
          <Button type="submit" kind="primary">
            {t('clients.open')}
          </Button>
        </Card>
      </form>
    </Page>
  );
}
