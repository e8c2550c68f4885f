/** No layout may cut away more of a photo than this. */
export const MAX_CROP = 0.2;

export interface Size {
  width: number;
  height: number;
}

/** Width ÷ height. A photo of unknown size counts as square. */
export function aspectOf({ width, height }: Size): number {
  return width > 0 && height > 0 ? width / height : 1;
}

/** The largest size of the photo's shape that the frame holds whole. */
export function fitWithin(photo: Size, frame: Size): Size {
  const width = Math.min(frame.width, frame.height * aspectOf(photo));
  return { width, height: width / aspectOf(photo) };
}

/** The share of a photo that is lost when it fills the frame. */
export function cropShare(photo: Size, frame: Size): number {
  const stretch = aspectOf(photo) / aspectOf(frame);
  return 1 - Math.min(stretch, 1 / stretch);
}
