import { UserError } from '@/lib/user-error';

const MAX_MEGABYTES = 50;
export const MAX_ROWS = 500_000;
/** More names than this mean that the wrong column was taken for the exercise. */
export const MAX_NEW_EXERCISES = 1000;

/** Called before a byte is read. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1024 * 1024) {
    throw new UserError(
      `This file is over the limit of ${MAX_MEGABYTES} MB. Split it by year and import each part.`
    );
  }
}
