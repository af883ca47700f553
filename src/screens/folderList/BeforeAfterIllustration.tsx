import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

export function BeforeAfterIllustration(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.photo, styles.beforePhoto]}>
        <View style={styles.badge}>
          <Badge tone="before" label={t('common.tags.before')} />
        </View>
        <Icon icon={Hammer} size={48} color="warning" />
      </View>
      <View style={[styles.photo, styles.afterPhoto]}>
        <View style={styles.badge}>
          <Badge tone="after" label={t('common.tags.after')} />
        </View>
        <Icon icon={House} size={48} color="success" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  illustration: { flexDirection: 'row', paddingBottom: 10 },
  photo: {
    width: 134,
    height: 172,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 6,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    boxShadow: shadows.card,
  },
  beforePhoto: { backgroundColor: colors.warningSoft, transform: [{ rotate: '-9deg' }] },
  afterPhoto: {
    marginLeft: -30,
    backgroundColor: colors.successSoft,
    transform: [{ rotate: '7deg' }],
  },
  badge: { position: 'absolute', top: 8, left: 8 },
}));
