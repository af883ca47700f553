import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('camera.shutter')}
      disabled={isDisabled}
      style={[styles.ring, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      {({ pressed }) => <View style={[styles.disc, pressed && styles.pressedDisc]} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: 82,
    height: 82,
    padding: 4,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.35 },
  disc: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.onMedia },
  pressedDisc: { transform: [{ scale: 0.9 }] },
}));
