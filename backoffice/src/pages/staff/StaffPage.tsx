import { formatPhone, ROLES, type StaffMember } from '@phusa/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStaffWithRoles } from '../../api/staff';
import ListPage from '../../components/common/ListPage';
import Tag from '../../components/common/Tag';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { phoneInput } from '../../forms/inputs';

const grantInputSchema = z.looseObject({ phone: phoneInput });

export default function StaffPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="staff"
      actions={
        <DialogButton kind="primary" icon={Plus} dialog={<GrantDialog />}>
          {t('staff.grant')}
        </DialogButton>
      }
      list={useStaffWithRoles()}
      getKey={member => member.userId}
      columns={[
        { header: t('common.phone'), render: member => <b>{formatPhone(member.phone)}</b> },
        {
          header: t('staff.role'),
          render: member => (
            <div className="flex flex-wrap gap-2">
              {member.roles.map(role => (
                <Tag key={role}>{t(`staff.roles.${role}`)}</Tag>
              ))}
            </div>
          ),
        },
      ]}
      renderActions={member => (
        <DialogButton dialog={<RemoveDialog member={member} />}>{t('staff.remove')}</DialogButton>
      )}
    />
  );
}

function GrantDialog(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="grantRole"
      defaultValues={{ phone: '', role: 'analyst' }}
      inputSchema={grantInputSchema}
      title={t('staff.grant')}
      description={t('staff.grantHint')}
    >
      <TextField name="phone" label={t('common.phone')} type="tel" />
      <SelectField
        name="role"
        label={t('staff.role')}
        values={ROLES}
        getLabel={role => t(`staff.roles.${role}`)}
      />
    </FormDialog>
  );
}

function RemoveDialog({ member: { phone, roles } }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="removeRole"
      defaultValues={{ phone, role: roles[0] }}
      title={t('staff.removeTitle', { phone: formatPhone(phone) })}
      description={t('staff.removeHint')}
      submitLabel={t('staff.remove')}
      submitKind="danger"
    >
      <SelectField
        name="role"
        label={t('staff.role')}
        values={roles}
        getLabel={role => t(`staff.roles.${role}`)}
      />
    </FormDialog>
  );
}
