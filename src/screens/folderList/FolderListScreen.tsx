import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getChildren } from '../../domain/folderTree';
import { useFolderTree } from '../../hooks/useFolderTree';

export function FolderListScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: tree } = useFolderTree();
  return (
    <Screen>
      <Header title={t('folderList.title')} />
      <ScreenScrollView hasTabBar>
        <ListCard>
          {tree &&
            getChildren(tree, null).map(({ id, name, photoCount }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={t('common.photoCount', { count: photoCount })}
              />
            ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
