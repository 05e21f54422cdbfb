// These functions run in the page, so they refer to nothing outside themselves.

declare global {
  interface Window {
    cameraScene?: ImageBitmap;
  }
}

/** Makes getUserMedia film `window.cameraScene` on a plain surface. */
export function installCamera(): void {
  if (window !== top) return;
  navigator.mediaDevices.getUserMedia = async () => {
    const frameIntervalMs = 200;
    const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 });
    const context = canvas.getContext('2d')!;
    const stream = canvas.captureStream();
    const timer = setInterval(() => {
      if (!stream.active) clearInterval(timer);
      context.fillStyle = '#6b6157';
      context.fillRect(0, 0, canvas.width, canvas.height);
      const scene = window.cameraScene;
      if (!scene) return;
      const width = canvas.width / 2;
      const height = (width * scene.height) / scene.width;
      context.drawImage(scene, width / 2, (canvas.height - height) / 2, width, height);
    }, frameIntervalMs);
    return stream;
  };
}

export async function drawCameraScene(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  window.cameraScene = await createImageBitmap(new Blob([bytes]));
}
