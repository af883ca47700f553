import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { getErrorCode } from '../../domain/AppError';
import type { ExportContent, ExportPhoto } from '../../domain/export/exportContent';
import type { ExportOptions } from '../../domain/export/exportOptions';
import { planReport } from '../../domain/export/reportPlan';
import type { Folder } from '../../domain/folders/folder';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { BusinessDetailsRow } from '../businessDetails/BusinessDetailsRow';
import { ArchiveContents } from './ArchiveContents';
import { ExportFooter } from './ExportFooter';
import { ExportNotices } from './ExportNotices';
import { LayoutPicker } from './LayoutPicker';
import { OptionList } from './OptionList';

interface ExportFormProps {
  content: ExportContent<ExportPhoto>;
  /** The direct subfolders that the user can include. */
  subfolders: Folder[];
  options: ExportOptions;
  title: string;
  error: Error | null;
  onChangeOptions: (changes: Partial<ExportOptions>) => void;
  onChangeTitle: (title: string) => void;
  onSubmit: () => void;
}

export function ExportForm({
  content,
  subfolders,
  options,
  title,
  error,
  onChangeOptions,
  onChangeTitle,
  onSubmit,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { photoPages } = useMemo(() => planReport(content, options), [content, options]);
  const isTitleError = getErrorCode(error) === 'text_too_long';

  return (
    <ScreenScrollView
      footer={
        <ExportFooter
          photos={content.photos}
          options={options}
          photoPageCount={photoPages.length}
          error={isTitleError ? null : error}
          onSubmit={onSubmit}
        />
      }
    >
      <SegmentedControl
        label={t('export.format')}
        segments={[
          { value: 'pdf', label: t('export.pdf.name'), icon: FileText },
          { value: 'zip', label: t('export.zip.name'), icon: FileArchive },
        ]}
        value={options.format}
        onChange={(format) => onChangeOptions({ format })}
      />
      {options.format === 'pdf' && (
        <>
          <TextField
            label={t('export.reportTitle')}
            value={title}
            placeholder={content.root.name}
            error={isTitleError ? getErrorMessage(t, error) : null}
            returnKeyType="done"
            onChangeText={onChangeTitle}
          />
          <SectionHeader title={t('export.photosPerPage')} />
          <LayoutPicker
            value={options.photosPerPage}
            onChange={(photosPerPage) => onChangeOptions({ photosPerPage })}
          />
        </>
      )}
      <SectionHeader title={t('export.options')} />
      <OptionList
        photos={content.photos}
        subfolders={subfolders}
        options={options}
        onChange={onChangeOptions}
      />
      <ExportNotices photos={content.photos} options={options} />
      {options.format === 'pdf' ? (
        <ListCard>
          <BusinessDetailsRow />
        </ListCard>
      ) : (
        <ArchiveContents content={content} />
      )}
    </ScreenScrollView>
  );
}
