import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { DownloadNotice } from '../../components/photo/DownloadNotice';
import { SizedArea } from '../../components/photo/SizedArea';
import { useBottomInsets } from '../../components/useBottomInsets';
import type { Photo } from '../../domain/photos/photo';
import { useIsWindowShort } from '../../hooks/useWindowSize';
import { GAP, GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import { DetailsPanel } from './DetailsPanel';
import { PhotoPager } from './PhotoPager';
import type { AdjacentPhotos } from './usePhotoSequence';
import type { ViewerMode } from './useZoom';
import type { ViewerAction } from './ViewerSheet';

interface ViewerStageProps {
  photo: Photo;
  adjacentPhotos: AdjacentPhotos;
  onAction: (action: ViewerAction) => void;
}

/** The pager keeps its full size under the panel, so that sliding the panel needs no layout. */
export function ViewerStage({ photo, adjacentPhotos, onAction }: ViewerStageProps): ReactElement {
  const [mode, setMode] = useState<ViewerMode>('details');
  const [panelHeight, setPanelHeight] = useState(0);
  const [noticeHeight, setNoticeHeight] = useState(0);
  // In a short window, a floating notice would cover half of the photo.
  const isNoticeFloating = !useIsWindowShort();
  const buttonRowHeight = useBottomInsets().edgeInset + MIN_TARGET_SIZE + GAP;
  const bottomInset = { details: panelHeight, fullScreen: buttonRowHeight, zoomed: 0 }[mode];

  return (
    <View style={[styles.container, noticeHeight > 0 && styles.noticeGap]}>
      <View
        style={[styles.notice, isNoticeFloating && styles.floating]}
        onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
      >
        <DownloadNotice key={photo.id} photo={photo} />
      </View>
      <View style={styles.stage}>
        <SizedArea style={StyleSheet.absoluteFill}>
          {(size) => (
            <PhotoPager
              photo={photo}
              adjacentPhotos={adjacentPhotos}
              size={size}
              noticeHeight={isNoticeFloating ? noticeHeight : 0}
              bottomInset={bottomInset}
              mode={mode}
              onModeChange={setMode}
            />
          )}
        </SizedArea>
        <LayoutAnimationConfig skipEntering skipExiting>
          {mode === 'details' && (
            <DetailsPanel
              photo={photo}
              onAction={onAction}
              onHeightChange={setPanelHeight}
              onHide={() => setMode('fullScreen')}
            />
          )}
        </LayoutAnimationConfig>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  noticeGap: { gap: 8 },
  stage: { flex: 1, overflow: 'hidden' },
  notice: { marginHorizontal: GUTTER },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
});
