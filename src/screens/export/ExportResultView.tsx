import Eye from 'lucide-react-native/icons/eye';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCheck from 'lucide-react-native/icons/file-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ExportPhoto } from '../../domain/export/exportContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { ExportResult } from '../../services/export/createExport';
import { viewReport } from '../../services/export/shareExport';
import { PhotoStack } from './PhotoStack';
import { SkippedPhotoList } from './SkippedPhotoList';

interface ExportResultViewProps {
  result: ExportResult;
  photos: ExportPhoto[];
  onShare: () => void;
  onRetry: () => void;
  onReset: () => void;
}

export function ExportResultView({
  result,
  photos,
  onShare,
  onRetry,
  onReset,
}: ExportResultViewProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { formatBytes } = useFormatters();
  const viewing = useGuardedMutation({ mutationFn: () => viewReport(context, result) });
  const { format, fileName, photoCount, bytes, skippedPhotos } = result;
  const isComplete = skippedPhotos.length === 0;

  return (
    <ScreenScrollView
      footer={
        <View style={styles.buttons}>
          {format === 'pdf' && (
            <Button
              variant="soft"
              icon={Eye}
              label={t('export.result.view')}
              style={styles.button}
              onPress={viewing.mutate}
            />
          )}
          <Button
            icon={Share}
            label={t('export.result.shareAgain')}
            style={styles.button}
            onPress={onShare}
          />
        </View>
      }
    >
      {/* Without the illustration, the count of skipped photos shows above the share sheet. */}
      <EmptyState
        illustration={isComplete ? <PhotoStack photos={photos} /> : undefined}
        title={
          isComplete
            ? t(`export.${format}.ready`)
            : t('export.skipped.title', { count: skippedPhotos.length })
        }
      >
        <ListCard style={styles.file}>
          <ListRow
            icon={format === 'pdf' ? FileCheck : FileArchive}
            tone={isComplete ? 'success' : 'warning'}
            title={fileName}
            subtitle={`${t('common.photoCount', { count: photoCount })} · ${formatBytes(bytes)}`}
          />
        </ListCard>
        <Button variant="link" label={t('export.result.changeOptions')} onPress={onReset} />
      </EmptyState>
      {!isComplete && <SkippedPhotoList skippedPhotos={skippedPhotos} onRetry={onRetry} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
  file: { alignSelf: 'stretch' },
});
