import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FolderIcon from 'lucide-react-native/icons/folder';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatFolderPath } from '../../domain/folders/folderSearch';
import type { FolderTree } from '../../domain/folders/folderTree';
import type { ActiveFolder } from '../../domain/location/autoFolder';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { CameraControls, LightMode } from './useCameraControls';

const LIGHT_ICONS: Record<LightMode, LucideIcon> = {
  off: ZapOff,
  auto: Zap,
  on: Zap,
  torch: Flashlight,
};

interface CameraHeaderProps {
  tree: FolderTree;
  activeFolder: ActiveFolder;
  controls: CameraControls;
  onOpenPicker: () => void;
}

export function CameraHeader({
  tree,
  activeFolder: { folder, isAuto },
  controls: { lightMode, lightModes, setLightMode },
  onOpenPicker,
}: CameraHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [isChoosingLight, setIsChoosingLight] = useState(false);
  const hasLight = lightModes.length > 1;
  const name = folder?.name ?? t('folders.defaultNames.unsorted');
  const label = isAuto ? t('camera.folder.auto', { name }) : name;
  const parentPath = folder?.parentId ? formatFolderPath(tree, folder.parentId) : null;

  return (
    <View style={styles.header}>
      <IconButton variant="media" icon={X} label={t('camera.close')} onPress={navigation.goBack} />
      {isChoosingLight && hasLight ? (
        <SegmentedControl
          variant="media"
          label={t('camera.flash.label')}
          segments={lightModes.map((value) => ({ value, label: t(`camera.flash.modes.${value}`) }))}
          value={lightMode}
          style={styles.lightControl}
          onChange={(value) => {
            setLightMode(value);
            setIsChoosingLight(false);
          }}
        />
      ) : (
        <Touchable
          aria-label={t('camera.folder.button', { label: compact([label, parentPath]).join(', ') })}
          style={styles.folderButton}
          onPress={onOpenPicker}
        >
          <Icon
            icon={isAuto ? MapPin : FolderIcon}
            size={17}
            color={isAuto ? 'success' : 'onMedia'}
          />
          <View style={styles.folderName}>
            <Text
              variant="bodyStrong"
              color="onMedia"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
            {parentPath !== null && (
              <Text
                variant="caption"
                color="onMedia"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {parentPath}
              </Text>
            )}
          </View>
          <Icon icon={ChevronDown} size={17} color="onMedia" />
        </Touchable>
      )}
      <IconButton
        aria-expanded={isChoosingLight && hasLight}
        variant={lightMode === 'on' || lightMode === 'torch' ? 'mediaActive' : 'media'}
        icon={LIGHT_ICONS[lightMode]}
        label={t('camera.flash.button', { mode: t(`camera.flash.modes.${lightMode}`) })}
        isDisabled={!hasLight}
        onPress={() => setIsChoosingLight(!isChoosingLight)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 12,
  },
  lightControl: { flex: 1 },
  folderButton: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaControl,
  },
  folderName: { flexShrink: 1 },
}));
