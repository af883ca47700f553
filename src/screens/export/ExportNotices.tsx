import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { ExportPhoto } from '../../domain/export/exportContent';
import type { ExportOptions } from '../../domain/export/exportOptions';
import { useSyncBlocker } from '../../hooks/useSyncBlocker';

interface ExportNoticesProps {
  photos: ExportPhoto[];
  options: ExportOptions;
}

export function ExportNotices({ photos, options }: ExportNoticesProps): ReactElement {
  const { t } = useTranslation();
  const blocker = useSyncBlocker();
  const canDownload = blocker === null || blocker === 'waitingForWifi';
  const isPdf = options.format === 'pdf';
  const cloudOnlyCount = photos.filter(({ localPath }) => localPath === null).length;
  const watermarkCount = photos.filter(
    ({ watermarked, lat }) => watermarked && lat !== null,
  ).length;

  return (
    <>
      {isPdf && !options.includesCoordinates && watermarkCount > 0 && (
        <Banner
          icon={Stamp}
          tone="warning"
          message={t('export.notices.watermarks', { count: watermarkCount })}
        />
      )}
      {!isPdf && options.includesEvidenceList && (
        <Banner icon={Info} tone="neutral" message={t('export.evidenceList.notice')} />
      )}
      {cloudOnlyCount > 0 && (
        <Banner
          icon={canDownload ? CloudDownload : CloudOff}
          tone={canDownload ? 'primary' : 'warning'}
          message={t(`export.notices.${canDownload ? 'download' : blocker}`, {
            count: cloudOnlyCount,
          })}
        />
      )}
    </>
  );
}
