import axios from 'axios';

import { getSignInDeepLink, waitForMail } from '../devServerClient';
import { getTestServerUrl } from '../testing/getTestServerUrl';

it('extracts a deep link whose token the server accepts', async () => {
  const serverUrl = getTestServerUrl();
  const client = axios.create({ baseURL: serverUrl, proxy: false });
  const email = `${crypto.randomUUID()}@example.com`;
  await client.post('/auth/request', { email });

  const deepLink = getSignInDeepLink(await waitForMail(serverUrl, email));

  const token = new URL(deepLink).searchParams.get('token');
  const response = await client.post('/auth/verify', { token });
  expect(response.data.user.email).toBe(email);
});
