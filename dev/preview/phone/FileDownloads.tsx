import type { ReactElement } from 'react';

import type { NamedFile } from '../../standIns/deviceRecords';
import { getObjectUrl } from './objectUrls';

interface FileDownloadsProps {
  files: NamedFile[];
}

export function FileDownloads({ files }: FileDownloadsProps): ReactElement {
  return (
    <ul className="file-downloads">
      {files.map(({ name, mimeType, bytes }) => (
        <li key={name}>
          <p>
            {name}
            <br />
            <small>{Math.ceil(bytes.length / 1000).toLocaleString('en')} kB</small>
          </p>
          {mimeType === 'application/pdf' && (
            <a className="button" href={getObjectUrl(bytes, mimeType)} target="_blank">
              Open
            </a>
          )}
          <a className="button" href={getObjectUrl(bytes, mimeType)} download={name}>
            Download
          </a>
        </li>
      ))}
    </ul>
  );
}
