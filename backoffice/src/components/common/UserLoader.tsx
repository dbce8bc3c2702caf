import { documentIdSchema, type User } from '@phusa/core';
import { UserSearch } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useDocument } from '../../api/listeners';
import EmptyState from './EmptyState';
import Loaded from './Loaded';

type Props = { children: (user: User) => ReactElement };

/** Renders `children` with the user that the route's `userId` names. */
export default function UserLoader({ children }: Props): ReactElement {
  const { data: userId } = documentIdSchema.safeParse(useParams().userId);
  return userId ? <UserDocument userId={userId}>{children}</UserDocument> : <UnknownUser />;
}

function UserDocument({ userId, children }: Props & { userId: string }): ReactElement {
  const source = useDocument<User>(`users/${userId}`);
  return <Loaded source={source}>{user => (user ? children(user) : <UnknownUser />)}</Loaded>;
}

function UnknownUser(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={UserSearch} title={t('clients.notFound')} hint={t('clients.notFoundHint')} />
  );
}
