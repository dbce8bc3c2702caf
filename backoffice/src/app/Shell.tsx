import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, type RouteObject, ScrollRestoration, useRoutes } from 'react-router';
import Notice from '../components/common/Notice';
import DialogHost from '../components/dialog/DialogHost';
import { useIsOnline } from '../utils/useIsOnline';
import { listSectionGroups, type Section } from './sections';
import { useSignedInMember } from './session';
import Sidebar from './Sidebar';

export default function Shell(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const groups = listSectionGroups(useSignedInMember().roles);
  const sections = groups.flatMap(group => group.sections);
  const page = useRoutes([
    ...sections.flatMap(listRoutes),
    { path: '*', element: <Navigate to={`/${sections[0].name}`} replace /> },
  ]);

  return (
    <div className="min-h-dvh md:flex">
      <Sidebar groups={groups} />
      <main className="mx-auto flex max-w-[100rem] min-w-0 flex-1 flex-col gap-4 p-4 md:px-8 md:py-6">
        {isOnline ? null : <Notice tone="caution">{t('offline.notice')}</Notice>}
        <DialogHost>{page}</DialogHost>
      </main>
      <ScrollRestoration />
    </div>
  );
}

function listRoutes({ name, Page, UserPage }: Section): RouteObject[] {
  const userRoutes = UserPage ? [{ path: `${name}/:userId`, Component: UserPage }] : [];
  return [{ path: name, Component: Page }, ...userRoutes];
}
