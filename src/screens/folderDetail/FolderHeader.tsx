import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { getFolderPath } from '../../domain/folders/folderTree';
import { useAppNavigation } from '../../navigation/routes';
import { Breadcrumb } from './Breadcrumb';
import { FolderMenu } from './FolderMenu';
import type { FolderProps } from './FolderProps';

interface FolderHeaderProps extends FolderProps {
  /** Omitted while there is no photo to select. */
  onSelect?: () => void;
}

export function FolderHeader({ tree, folder, onSelect }: FolderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Header title={<Breadcrumb path={getFolderPath(tree, folder.id)} />} onBack={navigation.goBack}>
      {onSelect && (
        <IconButton icon={CircleCheck} label={t('folderDetail.select')} onPress={onSelect} />
      )}
      <FolderMenu tree={tree} folder={folder} />
    </Header>
  );
}
