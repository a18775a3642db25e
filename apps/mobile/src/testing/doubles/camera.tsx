import { randomUUID } from 'node:crypto';
import { createPermissionHook, PermissionStatus, type PermissionResponse } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Component } from 'react';
import { View } from 'react-native';

/** What the person answers when the system asks for the camera, and what it has on record. */
export const camera = {
  allows: true,
  status: PermissionStatus.UNDETERMINED,
  reset() {
    camera.allows = true;
    camera.status = PermissionStatus.UNDETERMINED;
  },
};

function permission(): PermissionResponse {
  const { status } = camera;
  return { status, expires: 'never', granted: status === 'granted', canAskAgain: status !== 'denied' };
}

/** A picture here is its size, as text. */
function cachePicture(folder: string, width: number, height: number) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(`${width}x${height}`);
  return { uri: file.uri, width, height };
}

export const expoCamera = {
  useCameraPermissions: createPermissionHook({
    getMethod: async () => permission(),
    async requestMethod() {
      if (camera.status === 'undetermined') {
        camera.status = camera.allows ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
      }
      return permission();
    },
  }),

  CameraView: class extends Component<{ onCameraReady(): void }> {
    componentDidMount() {
      if (camera.status === 'granted') this.props.onCameraReady();
    }

    async takePictureAsync() {
      return cachePicture('Camera', 3000, 4000);
    }

    render() {
      return <View testID="viewfinder" />;
    }
  },
};

/** The native module under expo-image-manipulator. */
export const imageManipulator = {
  manipulate: (uri: string) => ({
    resize: ({ width }: { width: number }) => ({
      release() {},
      async renderAsync() {
        const [fullWidth, fullHeight] = (await new File(uri).text()).split('x').map(Number);
        return {
          release() {},
          saveAsync: async () => cachePicture('ImageManipulator', width, (width * fullHeight!) / fullWidth!),
        };
      },
    }),
  }),
};
