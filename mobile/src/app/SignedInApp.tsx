import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useMemo } from 'react';
import UnconfirmedOrdersProvider from '../components/trade/UnconfirmedOrdersProvider';
import RootNavigator from '../navigation/RootNavigator';
import { createLiveData, LiveDataContext } from '../store/liveData';
import { usePlatform } from '../store/platform';
import { useUser } from '../store/session';

/** Owns the user's streams and cached queries, so that unmounting it clears them. */
export default function SignedInApp(): ReactElement {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const userId = useUser().id;
  const liveData = useMemo(() => createLiveData(platform, userId), [platform, userId]);

  useEffect(() => liveData.start(), [liveData]);
  useEffect(() => () => queryClient.clear(), [queryClient, userId]);

  return (
    <LiveDataContext value={liveData}>
      <UnconfirmedOrdersProvider>
        <RootNavigator />
      </UnconfirmedOrdersProvider>
    </LiveDataContext>
  );
}
