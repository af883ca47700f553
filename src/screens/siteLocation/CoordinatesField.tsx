import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { SiteDraft } from './useSiteDraft';

interface CoordinatesFieldProps {
  draft: SiteDraft;
}

export function CoordinatesField({
  draft: { text, site, error, setText, revealError },
}: CoordinatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const parsedResult =
    site &&
    t('siteLocation.coordinates.parsed', {
      latitude: site.lat.toFixed(5),
      longitude: site.lng.toFixed(5),
    });

  return (
    <TextField
      label={t('siteLocation.coordinates.label')}
      placeholder={t('siteLocation.coordinates.placeholder')}
      value={text}
      hint={parsedResult ?? undefined}
      error={error && t(`siteLocation.coordinates.errors.${error}`)}
      isMonospace={text !== ''}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      // The numeric keypads lack a minus sign or a comma. Android shows its full keyboard for this.
      keyboardType="numbers-and-punctuation"
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={setText}
      onSubmitEditing={revealError}
    />
  );
}
