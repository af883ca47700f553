import { round, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { createStyles } from '../../theme/createStyles';
import type { CameraControls } from './useCameraControls';

interface ZoomControlProps {
  controls: CameraControls;
}

/** The selected preset is the largest that the zoom has reached, and it shows the exact factor. */
export function ZoomControl({
  controls: { capabilities, zoom, setZoom },
}: ZoomControlProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { minZoom, maxZoom } = capabilities;
  const presets = uniq([minZoom, 1, 2]).filter((preset) => preset >= minZoom && preset <= maxZoom);
  if (presets.length < 2) {
    return null;
  }
  const selectedPreset = Math.max(minZoom, ...presets.filter((preset) => preset <= zoom));
  const segments = presets.map((preset) => ({
    value: preset,
    label:
      preset === selectedPreset
        ? t('camera.zoom.factor', { zoom: round(zoom, 1) })
        : t('camera.zoom.preset', { zoom: round(preset, 1) }),
  }));

  return (
    <SegmentedControl
      variant="media"
      label={t('camera.zoom.label')}
      segments={segments}
      value={selectedPreset}
      style={styles.control}
      onChange={setZoom}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { position: 'absolute', right: 10, bottom: 10, backgroundColor: colors.mediaOverlay },
}));
