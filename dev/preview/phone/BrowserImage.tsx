import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HostImageProps } from '../../standIns/DeviceHost';
import { getSceneUrl } from '../sceneUrls';
import { getObjectUrl } from './objectUrls';

export function BrowserImage(props: HostImageProps): ReactElement {
  const { source, contentFit, scale, style, testID, accessibilityLabel, onError } = props;

  return (
    <View style={[styles.frame, style]} testID={testID}>
      {source !== undefined && (
        <img
          className="device-image"
          src={typeof source === 'string' ? getSceneUrl(source) : getObjectUrl(source)}
          alt={accessibilityLabel ?? ''}
          draggable={false}
          style={{ objectFit: contentFit, scale }}
          onError={onError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
