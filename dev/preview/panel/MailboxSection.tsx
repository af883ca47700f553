import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getSignInDeepLink, listMails } from '../../devServerClient';
import type { DeviceProps } from '../previewDevice';

export function MailboxSection({ device }: DeviceProps): ReactElement {
  const { data: mails = [] } = useQuery({
    queryKey: ['mails'],
    queryFn: () => listMails(import.meta.env.SERVER_URL),
  });

  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <small>Sign-in links and invitations arrive here.</small>}
      <ul className="mails">
        {mails.map((mail, index) => {
          const deepLink = getSignInDeepLink(mail);
          return (
            <li key={mails.length - index}>
              <details>
                <summary>
                  {mail.subject}
                  <br />
                  <small>{mail.to}</small>
                </summary>
                <p>{mail.text}</p>
              </details>
              {deepLink !== null && (
                <button onClick={() => device.openUrl(deepLink)}>Open link on this phone</button>
              )}
            </li>
          );
        })}
      </ul>
    </section>
  );
}
