import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import type { PhotoSelection } from './usePhotoSelection';

interface SelectionHeaderProps {
  selection: PhotoSelection;
}

export function SelectionHeader({ selection }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { photoIds, isAllSelected, toggleAll, endSelection } = selection;
  return (
    <Header
      title={t('folderDetail.selection.count', { count: photoIds.length })}
      onClose={endSelection}
    >
      <Button
        variant="link"
        label={t(`folderDetail.selection.${isAllSelected ? 'deselectAll' : 'selectAll'}`)}
        onPress={toggleAll}
      />
    </Header>
  );
}
