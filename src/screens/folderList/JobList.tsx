import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../components/CardSegment';
import { ListHeading, ScreenList } from '../../components/ScreenList';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import type { FolderTree } from '../../domain/folders/folderTree';
import { toggleId } from '../../domain/records';
import { ArchiveToggle } from './ArchiveToggle';
import { EmptyJobList } from './EmptyJobList';
import { type JobListItem, listJobItems } from './jobListItems';
import { JobNotices } from './JobNotices';
import { JobTreeRow } from './JobTreeRow';

interface JobListProps {
  tree: FolderTree<FolderSummary>;
  onCreate: () => void;
}

export function JobList({ tree, onCreate }: JobListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
  const items = useMemo(() => listJobItems(tree, expandedIds), [tree, expandedIds]);

  function toggleExpansion(id: string): void {
    setExpandedIds((ids) => toggleId(ids, id));
  }

  function renderItem({ item }: { item: JobListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <ListHeading title={t('folderList.order')} />;
      case 'archive':
        return (
          <ArchiveToggle
            folderCount={item.folderCount}
            isExpanded={item.isExpanded}
            onToggle={() => toggleExpansion(item.key)}
          />
        );
      default:
        return (
          <CardSegment isFirst={item.type === 'job'} isLast={item.isLast}>
            <JobTreeRow row={item.row} onToggle={toggleExpansion} />
          </CardSegment>
        );
    }
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
      ListHeaderComponent={<JobNotices tree={tree} />}
      ListEmptyComponent={<EmptyJobList onCreate={onCreate} />}
    />
  );
}
