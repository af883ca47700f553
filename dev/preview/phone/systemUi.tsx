import type { ReactElement } from 'react';

import type { SystemUi } from '../../standIns/DeviceHost';
import type { NamedFile } from '../../standIns/deviceRecords';
import { FileField } from '../fields';
import { PermissionFields } from '../PermissionFields';
import { FileDownloads } from './FileDownloads';
import { showDialog } from './SystemDialog';

const SHARE_SHEET_TITLE = 'System share sheet';

export const systemUi: SystemUi = {
  requestCameraPermission: () =>
    showPrompt('Allow “Jobroll” to use the camera?', { granted: 'Allow', blocked: 'Don’t allow' }),
  requestLocationAccess: () =>
    showPrompt('Allow “Jobroll” to use your location?', {
      granted: 'Allow',
      approximate: 'Approximate only',
      blocked: 'Don’t allow',
    }),
  pickImage: () =>
    showDialog<NamedFile | null>('System file picker', 'sheet', (close) => (
      <>
        <FileField label="Image file" mimeTypes={['image/png', 'image/jpeg']} onSelect={close} />
        <button onClick={() => close(null)}>Cancel</button>
      </>
    )),
  shareFiles: (files) => showSheet(SHARE_SHEET_TITLE, <FileDownloads files={files} />),
  shareText: (text) => showSheet(SHARE_SHEET_TITLE, <p>{text}</p>),
  viewPdf: async (file) => {
    void showSheet('System PDF viewer', <FileDownloads files={[file]} />);
    return 'opened';
  },
  openSettings: () => {
    const device = window.previewDevice;
    void showSheet('System settings', device && <PermissionFields device={device} />);
  },
  // The browser refuses while its window is not focused.
  copyText: (text) => void navigator.clipboard.writeText(text).catch(console.warn),
};

function showPrompt<Answer extends string>(
  title: string,
  answerLabels: Record<Answer, string>,
): Promise<NoInfer<Answer>> {
  return showDialog<Answer>(title, 'alert', (close) =>
    Object.entries<string>(answerLabels).map(([answer, label]) => (
      <button key={answer} onClick={() => close(answer as Answer)}>
        {label}
      </button>
    )),
  );
}

function showSheet(title: string, content: ReactElement | undefined): Promise<void> {
  return showDialog(title, 'sheet', (close) => (
    <>
      {content}
      <button onClick={() => close()}>Done</button>
    </>
  ));
}
