import { formatPhone, MISSING_VALUE, type User } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useCachedDocument } from '../../api/listeners';
import Captioned from '../common/Captioned';

export default function ClientLink({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: user } = useCachedDocument<User>(`users/${userId}`);
  return (
    <Captioned caption={user ? formatPhone(user.phone) : MISSING_VALUE}>
      <Link to={`/clients/${userId}`} className="font-semibold hover:text-gold hover:underline">
        {user?.fullName || t('common.client')}
      </Link>
    </Captioned>
  );
}
