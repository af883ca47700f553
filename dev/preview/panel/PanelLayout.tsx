import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import logoUrl from '../../../assets/logo.svg';
import { DocumentColorScheme } from '../DocumentColorScheme';
import { PermissionFields } from '../PermissionFields';
import { DEVICE_READY_EVENT, type PreviewDevice } from '../previewDevice';
import { CameraSection } from './CameraSection';
import { DeviceSection } from './DeviceSection';
import { LocationSection } from './LocationSection';
import { MailboxSection } from './MailboxSection';
import { ServerSection } from './ServerSection';
import { SystemSection } from './SystemSection';
import { TestLoginSection } from './TestLoginSection';
import './panel.css';

// Every path serves this page. Browsers refuse a frame that has its parent's exact URL.
const PHONE_URL = `/phone${window.location.search}`;

const queryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: 2000, retry: false, networkMode: 'always' } },
});

/** The iframe keeps the app's window dimensions and modals inside the phone. */
export function PanelLayout(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launch, setLaunch] = useState<{ id: string; device?: PreviewDevice }>();
  const device = launch?.device;

  useEffect(() => {
    function connectDevice(): void {
      setLaunch({
        id: crypto.randomUUID(),
        device: frameRef.current?.contentWindow?.previewDevice,
      });
    }
    window.addEventListener(DEVICE_READY_EVENT, connectDevice);
    return () => window.removeEventListener(DEVICE_READY_EVENT, connectDevice);
  }, []);

  return (
    <div className="preview-ui panel-layout">
      <link rel="icon" href={logoUrl} />
      <iframe ref={frameRef} className="phone-frame" title="Phone" src={PHONE_URL} />
      <aside className="panel" aria-label="Device panel">
        <header>
          <img src={logoUrl} alt="" width={40} height={40} />
          <div>
            <h1>Jobroll preview</h1>
            <small>The phone app on a simulated device</small>
          </div>
        </header>
        {device && (
          <QueryClientProvider key={launch.id} client={queryClient}>
            <DocumentColorScheme device={device} />
            <div className="sections">
              <CameraSection device={device} />
              <LocationSection device={device} />
              <section>
                <h2>Permissions</h2>
                <PermissionFields device={device} />
              </section>
              <SystemSection device={device} />
              <DeviceSection device={device} />
              <ServerSection />
              <TestLoginSection device={device} />
              <MailboxSection device={device} />
            </div>
          </QueryClientProvider>
        )}
      </aside>
    </div>
  );
}
