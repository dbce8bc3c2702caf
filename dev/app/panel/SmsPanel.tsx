import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { runCommand } from '../../commands/client';

export default function SmsPanel(): ReactElement {
  const { data: messages = [] } = useQuery({
    queryKey: ['sms'],
    queryFn: () => runCommand('listSms', {}),
  });
  return (
    <section>
      <h2>SMS inbox</h2>
      {messages.length === 0 ? <p>Sign-in codes and margin calls arrive here.</p> : null}
      <ul>
        {messages.map(({ id, to, text, receivedAt }) => (
          <li key={id}>
            <small>
              {to} · {new Date(receivedAt).toLocaleTimeString()}
            </small>
            {text}
          </li>
        ))}
      </ul>
    </section>
  );
}
