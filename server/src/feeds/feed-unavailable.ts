/** A feed gave no usable answer. The message is safe to log and to show: it holds no key and no upstream text. */
export class FeedUnavailable extends Error {
  /** The HTTP status with which the feed refused, if it did. */
  readonly status: number | null;

  constructor(message: string, status: number | null = null) {
    super(message);
    this.status = status;
  }

  /** The feed is working, and knows nothing of what it was asked about. */
  get isUnknownToFeed(): boolean {
    return this.status === 400 || this.status === 404 || this.status === 410;
  }
}

/** For `catch`: a feed's failure becomes null, and a fault of our own stays an error. */
export function nullIfUnavailable(error: unknown): null {
  if (error instanceof FeedUnavailable) return null;
  throw error;
}

/** For `catch`: null where the feed knows no such thing, while its failures stay errors. */
export function nullIfUnknown(error: unknown): null {
  if (error instanceof FeedUnavailable && error.isUnknownToFeed) return null;
  throw error;
}
