import { useIsFocused } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers-2';
import Stamp from 'lucide-react-native/icons/stamp';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TagControl } from '../../components/TagControl';
import { useBottomInsets } from '../../components/useBottomInsets';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { usePosition } from '../../hooks/usePosition';
import { useSettings } from '../../hooks/useSettings';
import { useIsWindowNarrow } from '../../hooks/useWindowSize';
import type { CameraHandle } from '../../platform/Camera';
import { GUTTER } from '../../theme/metrics';
import { CameraFolderPicker } from './CameraFolderPicker';
import { CameraHeader } from './CameraHeader';
import { CameraNotices } from './CameraNotices';
import { GuideOverlay } from './GuideOverlay';
import { GuidePicker } from './GuidePicker';
import { LAST_SHOT_SIZE, LastShotButton } from './LastShotButton';
import { ShutterButton } from './ShutterButton';
import { ShutterFlash } from './ShutterFlash';
import { type FolderSources, useActiveFolder } from './useActiveFolder';
import { useBeforeGuide } from './useBeforeGuide';
import { useCameraControls } from './useCameraControls';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { WatermarkPreview } from './WatermarkPreview';

export function CaptureView(folderSources: FolderSources): ReactElement {
  const { t } = useTranslation();
  const { edgeInset } = useBottomInsets();
  const isWindowNarrow = useIsWindowNarrow();
  const { defaultTag, watermarkDefault } = useSettings();
  const [tag, setTag] = useState(defaultTag);
  const [watermarked, setWatermarked] = useState(watermarkDefault);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isFocused = useIsFocused();
  const isActive = useIsInForeground() && isFocused;
  const positionState = usePosition(isActive);
  const { access, position, requestAccess } = positionState;
  const { activeFolder, chooseFolder } = useActiveFolder(folderSources, positionState);
  const folderId = activeFolder.folder?.id ?? null;
  const guide = useBeforeGuide(folderId, tag, setTag);
  const pairedPhotoId = guide.photo?.id ?? null;

  const cameraRef = useRef<CameraHandle>(null);
  const controls = useCameraControls();
  const shutter = useShutter(cameraRef, controls.flashMode);

  useEffect(() => {
    if (access === 'undetermined') {
      requestAccess();
    }
  }, [access, requestAccess]);

  return (
    <>
      <CameraHeader
        tree={folderSources.tree}
        activeFolder={activeFolder}
        controls={controls}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      <View style={styles.stage}>
        <Viewfinder
          cameraRef={cameraRef}
          controls={controls}
          isActive={isActive || shutter.isExposing}
          renderOverlay={(frameSize) => (
            <>
              {guide.photo && <GuideOverlay photo={guide.photo} frameSize={frameSize} />}
              {watermarked && <WatermarkPreview frameSize={frameSize} position={position} />}
              {shutter.pressCount > 0 && <ShutterFlash key={shutter.pressCount} />}
            </>
          )}
        />
        {guide.isActive && controls.status !== 'failed' && <GuidePicker guide={guide} />}
        {(controls.status !== 'failed' || shutter.error !== null) && (
          <CameraNotices
            activeFolder={activeFolder}
            positionState={positionState}
            shutter={shutter}
            onOpenPicker={() => setIsPickerOpen(true)}
          />
        )}
      </View>
      <View style={[styles.controls, { paddingBottom: edgeInset }]}>
        <View style={[styles.optionRow, isWindowNarrow && styles.narrowOptionRow]}>
          <IconButton
            role="switch"
            aria-checked={guide.isActive}
            variant={guide.isActive ? 'mediaActive' : 'media'}
            icon={Layers}
            label={t('compare.guide.toggle')}
            onPress={guide.toggleGuide}
          />
          <TagControl variant="media" value={tag} style={styles.tagControl} onChange={setTag} />
          <IconButton
            role="switch"
            aria-checked={watermarked}
            variant={watermarked ? 'mediaActive' : 'media'}
            icon={Stamp}
            label={t('camera.watermark')}
            onPress={() => setWatermarked(!watermarked)}
          />
        </View>
        <View style={styles.shutterRow}>
          <LastShotButton folderId={folderId} />
          <ShutterButton
            isDisabled={controls.status !== 'running'}
            onPress={() =>
              shutter.pressShutter({ folderId, tag, pairedPhotoId, watermarked, position })
            }
          />
          <IconButton
            variant="media"
            icon={SwitchCamera}
            label={t(`camera.switchTo.${controls.facing === 'back' ? 'front' : 'back'}`)}
            isDisabled={shutter.isExposing}
            style={styles.facingButton}
            onPress={controls.switchFacing}
          />
        </View>
      </View>
      {isPickerOpen && (
        <CameraFolderPicker
          selectedFolderId={folderId}
          position={position}
          onSelect={chooseFolder}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexShrink: 1 },
  controls: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
  optionRow: { flexDirection: 'row', gap: 8 },
  narrowOptionRow: { gap: 4, marginHorizontal: -10 },
  tagControl: { flex: 1 },
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
  },
  facingButton: { width: LAST_SHOT_SIZE, height: LAST_SHOT_SIZE },
});
