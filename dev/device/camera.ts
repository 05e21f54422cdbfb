import { getSwitches } from './switches';

export async function openCameraStream(): Promise<MediaStream> {
  if (getSwitches().isCameraUnavailable) throw new Error('isCameraUnavailable is on');
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}
