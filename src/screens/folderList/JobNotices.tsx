import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailedCapturesBanner } from '../../components/FailedCapturesBanner';
import type { FolderTree } from '../../domain/folderTree';
import { GAP, GUTTER } from '../../theme/metrics';
import { OnSiteCard } from './OnSiteCard';

interface JobNoticesProps {
  tree: FolderTree;
}

/** The cards and banners above the jobs. Each renders nothing while it does not apply. */
export function JobNotices({ tree }: JobNoticesProps): ReactElement {
  return (
    <View style={styles.notices}>
      <FailedCapturesBanner />
      <OnSiteCard tree={tree} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
