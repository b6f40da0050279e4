export type InvalidPhotoReason = 'notJpeg' | 'corrupt' | 'tooManyBytes' | 'tooManyPixels';

/** The buffer cannot be analysed at all, as opposed to a valid photo that shows no palm. */
export class InvalidPhotoError extends Error {
  override readonly name = 'InvalidPhotoError';

  constructor(
    readonly reason: InvalidPhotoReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class PalmQueueFullError extends Error {
  override readonly name = 'PalmQueueFullError';

  constructor(maxQueueSize: number) {
    super(`The palm analysis queue is full (maxQueueSize ${maxQueueSize})`);
  }
}
