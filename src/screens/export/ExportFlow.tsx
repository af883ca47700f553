import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import {
  type ExportPhoto,
  type ExportSource,
  selectExportContent,
} from '../../domain/export/exportContent';
import { type FolderTree, getChildren } from '../../domain/folders/folderTree';
import { useSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../navigation/routes';
import { ExportForm } from './ExportForm';
import { ExportProgressView } from './ExportProgressView';
import { ExportResultView } from './ExportResultView';
import { useExport } from './useExport';

interface ExportFlowProps {
  source: ExportSource;
  tree: FolderTree;
  /** The photos of the source folder's whole subtree. */
  photos: ExportPhoto[];
}

/** The form, then the progress, then the result. */
export function ExportFlow({ source, tree, photos }: ExportFlowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [options, setOptions] = useState(useSettings().exportOptions);
  const content = useMemo(
    () => selectExportContent({ tree, photos }, source, options.includesSubfolders),
    [tree, photos, source, options.includesSubfolders],
  );
  const [title, setTitle] = useState(content.root.name);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const { isRunning, progress, result, error, startExport, shareResult, resetExport } = useExport();
  usePreventRemove(isRunning, () => setIsConfirmingStop(true));

  function submitExport(): void {
    setIsConfirmingStop(false);
    startExport({ source, options, title });
  }

  const photoCountText = t('common.photoCount', { count: content.photos.length });
  return (
    <Screen>
      <Header
        title={t('export.title')}
        subtitle={`${photoCountText} · ${content.root.name}`}
        onBack={navigation.goBack}
      />
      {!isRunning && !result && (
        <ExportForm
          content={content}
          subfolders={source.photoIds ? [] : getChildren(tree, source.folderId)}
          options={options}
          title={title}
          error={error}
          onChangeOptions={(changes) => {
            resetExport();
            setOptions({ ...options, ...changes });
          }}
          onChangeTitle={(text) => {
            resetExport();
            setTitle(text);
          }}
          onSubmit={submitExport}
        />
      )}
      {isRunning && (
        <ExportProgressView
          format={options.format}
          photos={content.photos}
          progress={progress}
          onCancel={resetExport}
        />
      )}
      {result && (
        <ExportResultView
          result={result}
          photos={content.photos}
          onShare={() => shareResult(result)}
          onRetry={submitExport}
          onReset={resetExport}
        />
      )}
      {isRunning && isConfirmingStop && (
        <ConfirmSheet
          title={t('export.stop.title')}
          message={t('export.stop.message')}
          confirmLabel={t('export.stop.confirm')}
          cancelLabel={t('export.stop.cancel')}
          isDestructive
          onConfirm={resetExport}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Screen>
  );
}
