import type { JobHandlers } from '../jobContext';
import { encodeJpeg } from '../jpeg/encodeJpeg';
import type { PixelJobs } from '../protocol/pixelJobs';
import { cleanInk } from './cleanInk';
import { decodeJpeg } from './decodeJpeg';

export const pixelHandlers: JobHandlers<keyof PixelJobs> = {
  async cleanInk({ inputUri, outputUri, subject, size, quality }, context) {
    const input = await decodeJpeg(await context.readFile(inputUri));
    context.reportProgress({ stage: 'processing', fraction: 0.2 });
    await context.yieldControl();
    const { image, inkRect } = cleanInk(input, subject, size);
    context.reportProgress({ stage: 'processing', fraction: 0.7 });
    await context.yieldControl();
    await context.writeFile(outputUri, await encodeJpeg(image, { quality, chroma: '4:4:4' }));
    return { inkRect };
  },
};
