import { compact } from 'es-toolkit';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { BusinessDetails } from '../../domain/account/business';
import { fitSize } from '../../domain/geometry';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { chooseLogo, removeLogo } from '../../services/business/businessDetails';
import { resolvePath } from '../../services/library/photoPaths';
import { LIGHT_COLORS } from '../../theme/colors';
import { GAP, GUTTER, RADII } from '../../theme/metrics';

const LOGO_BOUNDS = { width: 96, height: 52 };

interface LetterheadCardProps {
  details: BusinessDetails;
}

/** Previews the top of a report's title page. A change of logo is saved at once. */
export function LetterheadCard({ details }: LetterheadCardProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { ImageView, files } = context.platform;
  const { name, phone, email, logo } = details;
  const choice = useGuardedMutation({
    mutationFn: () => chooseLogo(context),
    meta: { isErrorInline: true },
  });
  const removal = useGuardedMutation({
    mutationFn: () => removeLogo(context),
    onSuccess: choice.reset,
  });

  return (
    <Card>
      <View style={styles.paper}>
        {logo === null ? (
          <View style={styles.logoPlaceholder}>
            <Icon icon={ImageIcon} color="outline" />
          </View>
        ) : (
          <ImageView
            path={resolvePath(files, logo.path)}
            contentFit="contain"
            accessibilityLabel={t('businessDetails.logo.label')}
            style={fitSize(logo, LOGO_BOUNDS)}
          />
        )}
        <View style={styles.texts}>
          <Text variant="rowStrong" numberOfLines={2} style={styles.name}>
            {name.trim() || t('businessDetails.preview.name')}
          </Text>
          <Text variant="caption" numberOfLines={2} style={styles.contact}>
            {compact([phone.trim(), email.trim()]).join('\n') ||
              t('businessDetails.preview.contact')}
          </Text>
        </View>
      </View>
      {choice.isError && <ErrorBanner error={choice.error} />}
      <View style={styles.buttons}>
        <Button
          variant="soft"
          isCompact
          icon={ImagePlus}
          label={t(`businessDetails.logo.${logo === null ? 'add' : 'change'}`)}
          isLoading={choice.isPending}
          style={styles.button}
          onPress={choice.mutate}
        />
        {logo !== null && (
          <Button
            variant="dangerLink"
            label={t('businessDetails.logo.remove')}
            style={styles.button}
            onPress={removal.mutate}
          />
        )}
      </View>
    </Card>
  );
}

// Paper is white in both themes.
const styles = StyleSheet.create({
  paper: {
    minHeight: 92,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GUTTER,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.border,
    borderRadius: RADII.photo,
    backgroundColor: LIGHT_COLORS.surface,
  },
  logoPlaceholder: {
    width: LOGO_BOUNDS.height,
    height: LOGO_BOUNDS.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: LIGHT_COLORS.inset,
  },
  texts: { flex: 1 },
  name: { color: LIGHT_COLORS.text },
  contact: { color: LIGHT_COLORS.textMuted },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
