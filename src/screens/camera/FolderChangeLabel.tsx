import FolderCheck from 'lucide-react-native/icons/folder-check';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { usePlatform } from '../../hooks/useServiceContext';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

const VISIBLE_DURATION_MS = 4000;

interface FolderChangeLabelProps {
  name: string;
}

/** Announces the new folder when it mounts, then hides. */
export function FolderChangeLabel({ name }: FolderChangeLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = usePlatform();
  const [isVisible, setIsVisible] = useState(true);
  const message = t('camera.folder.changed', { name });
  useAnnouncement(message);

  useEffect(() => {
    haptics.playEffect('success');
    const timeout = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [haptics]);

  if (!isVisible) {
    return null;
  }
  return (
    <View role="status" style={styles.label}>
      <Icon icon={FolderCheck} size={18} color="media" />
      <Text variant="bodyStrong" color="media" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  label: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.bar,
    backgroundColor: colors.onMedia,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
