import type { Rect, Size } from '@/domain/geometry';
import type { InkSubject } from '@/domain/photoRule';

export interface PixelJobs {
  /** Turns the paper of a JPEG white and keeps its ink. Writes a JPEG. */
  cleanInk: {
    params: {
      inputUri: string;
      outputUri: string;
      subject: InkSubject;
      /** The output's pixels. A picture of another shape is centred on white, never stretched. */
      size: Size;
      /** 1 to 100. */
      quality: number;
    };
    /** The box around the ink, in fractions of the input. Null when there is no ink. */
    result: { inkRect: Rect | null };
  };
}
