export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down to at most `maxPixelCount`. The area is limited, so that a long screenshot stays readable. */
export function limitPixelCount({ width, height }: Size, maxPixelCount: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}
