import Columns2 from 'lucide-react-native/icons/columns-2';
import FolderTreeIcon from 'lucide-react-native/icons/folder-tree';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import type { ExportPhoto } from '../../domain/export/exportContent';
import type { ExportOptions } from '../../domain/export/exportOptions';
import { findReportPairs } from '../../domain/export/reportPairs';
import type { Folder } from '../../domain/folders/folder';

const MAX_SUBFOLDER_NAMES_LENGTH = 40;

interface OptionListProps {
  photos: ExportPhoto[];
  subfolders: Folder[];
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function OptionList({
  photos,
  subfolders,
  options,
  onChange,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const isPdf = options.format === 'pdf';
  const pairCount = useMemo(() => findReportPairs(photos).length, [photos]);
  const subfolderNames = subfolders.map(({ name }) => name).join(', ');
  const subfolderText =
    subfolderNames.length > MAX_SUBFOLDER_NAMES_LENGTH
      ? t('export.subfolderCount', { count: subfolders.length })
      : subfolderNames;

  return (
    <ListCard>
      {isPdf && (
        <SwitchRow
          icon={Columns2}
          title={t('export.pairPhotos')}
          subtitle={t('export.pairCount', { count: pairCount })}
          isOn={options.pairsPhotos}
          onChange={(pairsPhotos) => onChange({ pairsPhotos })}
        />
      )}
      {isPdf && (
        <SwitchRow
          icon={MapPin}
          title={t('export.includeCoordinates')}
          isOn={options.includesCoordinates}
          onChange={(includesCoordinates) => onChange({ includesCoordinates })}
        />
      )}
      {subfolders.length > 0 && (
        <SwitchRow
          icon={FolderTreeIcon}
          title={t('export.includeSubfolders')}
          subtitle={subfolderText}
          isOn={options.includesSubfolders}
          onChange={(includesSubfolders) => onChange({ includesSubfolders })}
        />
      )}
      {!isPdf && (
        <SwitchRow
          icon={ListChecks}
          title={t('export.evidenceList.title')}
          subtitle={t('export.evidenceList.subtitle')}
          isOn={options.includesEvidenceList}
          onChange={(includesEvidenceList) => onChange({ includesEvidenceList })}
        />
      )}
    </ListCard>
  );
}
