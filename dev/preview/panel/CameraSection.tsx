import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SCENE_SUBJECTS } from '../../standIns/deviceState';
import { CheckboxField, FileField } from '../fields';
import type { DeviceProps } from '../previewDevice';
import { getSceneUrl } from '../sceneUrls';

const SCENE_NAMES = (['before', 'after'] as const).flatMap((stage) =>
  SCENE_SUBJECTS.map((subject) => `${subject}-${stage}` as const),
);

export function CameraSection({ device }: DeviceProps): ReactElement {
  const state = useStore(device.state);
  const { setState } = device.state;

  return (
    <section>
      <h2>Camera scene</h2>
      <div className="scenes">
        {SCENE_NAMES.map((name) => (
          <button
            key={name}
            title={name}
            aria-pressed={name === state.cameraScene}
            onClick={() => setState({ cameraScene: name })}
          >
            <img src={getSceneUrl(name)} alt={name} />
          </button>
        ))}
      </div>
      <FileField
        label="JPEG from disk"
        mimeTypes={['image/jpeg']}
        onSelect={({ bytes }) => setState({ cameraScene: bytes })}
      />
      <CheckboxField
        label="Camera available"
        value={state.isCameraAvailable}
        onChange={(isCameraAvailable) => setState({ isCameraAvailable })}
      />
    </section>
  );
}
