import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import BankPanel from './BankPanel';
import LoginsPanel from './LoginsPanel';
import MarketPanel from './MarketPanel';
import PhonePanel from './PhonePanel';
import ReviewPanel from './ReviewPanel';
import SmsPanel from './SmsPanel';
import './panel.css';

const queryClient = new QueryClient({ defaultOptions: { queries: { refetchInterval: 1000 } } });

export default function DevPage(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <div className="dev-page">
        <iframe className="phone" title="Phusa app" src="/" allow="clipboard-write" />
        <aside aria-label="Development panel">
          <LoginsPanel />
          <SmsPanel />
          <MarketPanel />
          <ReviewPanel />
          <BankPanel />
          <PhonePanel />
        </aside>
      </div>
    </QueryClientProvider>
  );
}
