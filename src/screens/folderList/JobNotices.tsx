import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailedCapturesBanner } from '../../components/FailedCapturesBanner';
import type { FolderTree } from '../../domain/folders/folderTree';
import { useSession } from '../../hooks/useSession';
import { GAP, GUTTER } from '../../theme/metrics';
import { OnSiteCard } from './OnSiteCard';
import { PendingInvites } from './PendingInvites';
import { SessionExpiredBanner } from './SessionExpiredBanner';

interface JobNoticesProps {
  tree: FolderTree;
}

/** The cards and banners above the jobs. Each renders nothing while it does not apply. */
export function JobNotices({ tree }: JobNoticesProps): ReactElement {
  const { sessionToken, isSessionExpired } = useSession();
  return (
    <View style={styles.notices}>
      <FailedCapturesBanner />
      {isSessionExpired && <SessionExpiredBanner />}
      {sessionToken !== null && <PendingInvites />}
      <OnSiteCard tree={tree} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
