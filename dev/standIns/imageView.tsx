import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';

import type { ImageViewProps } from '../../src/platform/ImageView';
import type { StandInContext } from './StandInContext';

export function createImageView({ host, disk }: StandInContext): ComponentType<ImageViewProps> {
  return function ImageView({
    path,
    contentFit,
    style,
    accessibilityLabel,
    onError,
  }): ReactElement {
    const entry = disk.findEntry(path);
    const bytes = entry === 'directory' ? undefined : entry;
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      if (bytes === undefined) {
        reportError();
      }
    }, [path, bytes]);

    return (
      <host.Image
        source={bytes}
        contentFit={contentFit}
        scale={1}
        style={style}
        testID={`image:${path}`}
        accessibilityLabel={accessibilityLabel}
        onError={onError}
      />
    );
  };
}
