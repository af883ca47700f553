import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../theme/createStyles';
import { FLOATING_BAR_HEIGHT, RADII } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CameraButtonProps {
  onPress: () => void;
}

export function CameraButton({ onPress }: CameraButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('common.openCamera')} style={styles.button} onPress={onPress}>
      <Icon icon={Camera} size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: FLOATING_BAR_HEIGHT,
    height: FLOATING_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.bar,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
