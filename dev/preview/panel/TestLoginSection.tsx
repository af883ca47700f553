import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { DeviceProps } from '../previewDevice';

interface TestLogin {
  email: string;
  displayName: string;
}

const TEST_LOGINS: TestLogin[] = [
  { email: 'sam@example.com', displayName: 'Sam Okafor' },
  { email: 'maria@example.com', displayName: 'Maria Reyes' },
];

export function TestLoginSection({ device }: DeviceProps): ReactElement {
  const signIn = useMutation({
    mutationFn: ({ email, displayName }: TestLogin) => device.signIn(email, displayName),
    networkMode: 'always',
  });

  return (
    <section>
      <h2>Test logins</h2>
      <div className="actions">
        {TEST_LOGINS.map((login) => (
          <button
            key={login.email}
            disabled={signIn.isPending}
            onClick={() => signIn.mutate(login)}
          >
            {login.email}
          </button>
        ))}
      </div>
      {signIn.isSuccess && <small>Signed in as {signIn.variables.displayName}.</small>}
      {signIn.isError && <p className="danger">{signIn.error.message}</p>}
    </section>
  );
}
