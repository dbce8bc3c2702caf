import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../accounts/testLogins';
import { runCommand } from '../../commands/client';
import { getLocalUrl } from '../../stack/addresses';

export default function LoginsPanel(): ReactElement {
  const { data: ports } = useQuery({
    queryKey: ['ports'],
    queryFn: () => runCommand('getPorts'),
    refetchInterval: false,
  });
  return (
    <section>
      <h2>Test logins</h2>
      <ul>
        {TEST_LOGINS.map(({ nationalPhone, description }) => (
          <li key={nationalPhone}>
            <code>{nationalPhone}</code> {description}
          </li>
        ))}
      </ul>
      <p>
        Any other mobile number registers a new client.{' '}
        {ports ? (
          <a href={getLocalUrl(ports.backoffice)} target="_blank">
            Open the back office
          </a>
        ) : null}
      </p>
    </section>
  );
}
