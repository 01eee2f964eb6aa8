import { LIMITS, toMegabytes, type FileFailure, type MediaFailure } from '@rowlark/core';
import { httpError, type HttpError } from '../http/errors';

/** A file or its address is at fault, and the user is told why. */
export class MediaError extends Error {
  constructor(
    readonly failure: MediaFailure,
    /** How long a busy host asked to be left alone. */
    readonly retryAfterMs?: number,
  ) {
    super(`The file was not stored: ${failure}`);
  }
}

const UPLOAD_ANSWERS: Record<FileFailure, [status: number, message: string]> = {
  tooLarge: [
    413,
    `A picture can be ${toMegabytes(LIMITS.pictureBytes)} MB at most, a movie ${toMegabytes(LIMITS.movieBytes)} MB.`,
  ],
  overQuota: [409, "The account's space for pictures and movies is full."],
  wrongType: [415, 'The file is not a picture or movie of a supported format.'],
  damaged: [422, 'The picture is damaged or incomplete.'],
  tooManyPixels: [422, `A picture can have ${LIMITS.pictureMegapixels} megapixels at most.`],
  notStored: [507, 'The server cannot keep the file at the moment.'],
};

export function uploadRefusal(failure: FileFailure): HttpError {
  const [status, message] = UPLOAD_ANSWERS[failure];
  return httpError(status, failure, message);
}
