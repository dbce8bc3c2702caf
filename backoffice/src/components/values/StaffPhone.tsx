import { COMMAND_LINE_ACTOR_ID, formatPhone, type StaffMember } from '@phusa/core';
import { useTranslation } from 'react-i18next';
import { useCachedDocument } from '../../api/listeners';

export default function StaffPhone({ userId }: { userId: string }): string {
  const { t } = useTranslation();
  const { data: member } = useCachedDocument<StaffMember>(`staff/${userId}`);
  if (userId === COMMAND_LINE_ACTOR_ID) {
    return t('audit.commandLine');
  }
  return member ? formatPhone(member.phone) : userId;
}
