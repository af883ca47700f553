import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';

const SERVER_URL = import.meta.env.SERVER_URL;

export function ServerSection(): ReactElement {
  const { isError } = useQuery({
    queryKey: ['health'],
    queryFn: () => axios.get(`${SERVER_URL}/health`),
  });

  return (
    <section>
      <h2>Server</h2>
      <small>{SERVER_URL}</small>
      {isError && <p className="danger">Not reachable. The terminal shows why.</p>}
    </section>
  );
}
