import { useIsFocused } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, StyleSheet, View } from 'react-native';

import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getSite } from '../../domain/folders/folder';
import { formatFolderPath } from '../../domain/folders/folderSearch';
import type { FolderTree } from '../../domain/folders/folderTree';
import { selectAutoFolder } from '../../domain/location/autoFolder';
import { usePosition } from '../../hooks/usePosition';
import { useSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { GAP, MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** With less width for the texts, the action wraps below them. */
const MIN_TEXT_WIDTH = 80;

interface OnSiteCardProps {
  tree: FolderTree;
}

/** Reads the position only if location is already allowed: the camera is what asks for it. */
export function OnSiteCard({ tree }: OnSiteCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();
  const { autoFolderEnabled } = useSettings();
  const hasSites = useMemo(() => [...tree.foldersById.values()].some(getSite), [tree]);
  const { position } = usePosition(isFocused && autoFolderEnabled && hasSites);
  const folder = autoFolderEnabled ? selectAutoFolder(tree, position) : null;

  if (folder === null) {
    return null;
  }
  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('Camera', { folderId: folder.id })}
    >
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        <Gradient
          stops={[
            { offset: 0, color: colors.brandDark },
            { offset: 1, color: colors.brand },
          ]}
        />
      </View>
      <View style={styles.icon}>
        <Icon icon={MapPin} color="onBrand" />
      </View>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="caption" color="onBrand">
          {t('folderList.onSite.title')}
        </Text>
        <Text variant="rowStrong" color="onBrand" numberOfLines={2}>
          {formatFolderPath(tree, folder.id)}
        </Text>
      </View>
      <View style={styles.action}>
        <Text variant="bodyStrong" color="brand" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('folderList.onSite.takePhoto')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: GAP,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.brand,
    boxShadow: shadows.primary,
  },
  background: { borderRadius: RADII.card, overflow: 'hidden' },
  icon: { padding: 12, borderRadius: RADII.tile, backgroundColor: colors.mediaControl },
  texts: { flexGrow: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.onBrand,
  },
}));
