import { sumBy } from 'es-toolkit';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import type { ExportPhoto } from '../../domain/export/exportContent';
import {
  type ExportOptions,
  findPhotoCountError,
  LARGE_REPORT_PHOTO_COUNT,
} from '../../domain/export/exportOptions';
import { estimateReportBytes } from '../../domain/export/imageLimits';
import { useFormatters } from '../../hooks/useFormatters';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface ExportFooterProps {
  photos: ExportPhoto[];
  options: ExportOptions;
  photoPageCount: number;
  error: Error | null;
  onSubmit: () => void;
}

export function ExportFooter({
  photos,
  options: { format, photosPerPage },
  photoPageCount,
  error,
  onSubmit,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const photoCountError = findPhotoCountError(format, photos.length);
  const shownError = photoCountError ?? error;

  const summary =
    format === 'pdf'
      ? t('export.pdf.summary', {
          count: photoPageCount,
          size: formatBytes(estimateReportBytes(photos.length, photosPerPage)),
        })
      : t('export.zip.summary', {
          count: photos.length,
          size: formatBytes(sumBy(photos, ({ bytes }) => bytes)),
        });

  return (
    <>
      {shownError !== null && <ErrorBanner error={shownError} />}
      {shownError === null && format === 'pdf' && photos.length > LARGE_REPORT_PHOTO_COUNT && (
        <Banner
          icon={Hourglass}
          tone="warning"
          message={t('export.notices.largeReport', { photoCount: photos.length })}
        />
      )}
      {photoCountError === null && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {summary}
        </Text>
      )}
      <Button
        label={t(`export.${format}.create`)}
        isDisabled={photoCountError !== null}
        onPress={onSubmit}
      />
    </>
  );
}
