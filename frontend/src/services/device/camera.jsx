import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

// Setting `ratio` would letterbox the picture on Android; the projection assumes a centre crop.
function CameraPreview({ onError }) {
  return <CameraView facing="back" onMountError={onError} style={StyleSheet.absoluteFill} />;
}

export const camera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Preview: CameraPreview,
};
