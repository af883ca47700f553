import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getServerFaults, setServerFaults, type ServerFaults } from '../../devServerClient';
import { CheckboxField, NumberField } from '../fields';

const SERVER_URL = import.meta.env.SERVER_URL;

export function ServerSection(): ReactElement {
  const query = useQuery({ queryKey: ['faults'], queryFn: () => getServerFaults(SERVER_URL) });
  const mutation = useMutation({
    mutationFn: (faults: ServerFaults) => setServerFaults(SERVER_URL, faults),
    onSettled: () => query.refetch(),
    networkMode: 'always',
  });
  const faults = mutation.isPending ? mutation.variables : query.data;

  return (
    <section>
      <h2>Server</h2>
      <small>{SERVER_URL}</small>
      {query.isError && <p className="danger">Not reachable. The terminal shows why.</p>}
      {faults && !query.isError && (
        <>
          <CheckboxField
            label="Photo storage fails"
            value={faults.shouldFail}
            onChange={(shouldFail) => mutation.mutate({ ...faults, shouldFail })}
          />
          <NumberField
            label="Delay (s)"
            value={faults.delayMs / 1000}
            min={0}
            onChange={(seconds) =>
              mutation.mutate({ ...faults, delayMs: Math.round(seconds * 1000) })
            }
          />
        </>
      )}
    </section>
  );
}
