import { clamp } from 'es-toolkit';
import { useState } from 'react';

import { usePlatform } from '../../hooks/useServiceContext';
import type {
  CameraCapabilities,
  CameraFacing,
  CameraPreviewProps,
  FlashMode,
} from '../../platform/Camera';

const UNKNOWN_CAPABILITIES: CameraCapabilities = {
  hasFlash: false,
  hasTorch: false,
  minZoom: 1,
  maxZoom: 1,
};

export type LightMode = FlashMode | 'torch';

export interface CameraControls {
  status: 'stopped' | 'running' | 'failed';
  capabilities: CameraCapabilities;
  facing: CameraFacing;
  /** The modes that the current camera supports. */
  lightModes: LightMode[];
  lightMode: LightMode;
  flashMode: FlashMode;
  zoom: number;
  sessionListeners: Pick<CameraPreviewProps, 'onStarted' | 'onStopped' | 'onError'>;
  restartSession: () => void;
  switchFacing: () => void;
  setLightMode: (lightMode: LightMode) => void;
  setZoom: (zoom: number) => void;
  scaleZoom: (factor: number) => void;
}

function listLightModes({ hasFlash, hasTorch }: CameraCapabilities): LightMode[] {
  const flashModes: LightMode[] = hasFlash ? ['off', 'auto', 'on'] : ['off'];
  return hasTorch ? [...flashModes, 'torch'] : flashModes;
}

export function useCameraControls(): CameraControls {
  const { logger } = usePlatform();
  const [isRunning, setIsRunning] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [capabilities, setCapabilities] = useState(UNKNOWN_CAPABILITIES);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [preferredLightMode, setLightMode] = useState<LightMode>('off');
  const [zoom, setZoom] = useState(1);

  const sessionStatus = isRunning ? 'running' : 'stopped';
  const lightModes = listLightModes(capabilities);
  const lightMode = lightModes.includes(preferredLightMode) ? preferredLightMode : 'off';

  return {
    status: hasFailed ? 'failed' : sessionStatus,
    capabilities,
    facing,
    lightModes,
    lightMode,
    flashMode: lightMode === 'torch' ? 'off' : lightMode,
    zoom,
    sessionListeners: {
      onStarted(newCapabilities) {
        setCapabilities(newCapabilities);
        setIsRunning(true);
      },
      onStopped: () => setIsRunning(false),
      onError(error) {
        logger.logWarning(`The camera with facing=${facing} failed`, error);
        setHasFailed(true);
      },
    },
    restartSession: () => setHasFailed(false),
    switchFacing() {
      setFacing(facing === 'back' ? 'front' : 'back');
      setZoom(1);
      setHasFailed(false);
    },
    setLightMode,
    setZoom,
    scaleZoom: (factor) =>
      setZoom((current) => clamp(current * factor, capabilities.minZoom, capabilities.maxZoom)),
  };
}
