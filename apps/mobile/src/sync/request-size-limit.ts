/** A request that ends within this time could be twice as large and still be far from its timeout. */
const FAST_REQUEST_MS = 10_000;
const SHRINK_FACTOR = 4;

/** Adapts the size of a series of requests to what the connection can transfer before a timeout. */
export class RequestSizeLimit {
  size: number;

  private readonly maxSize: number;

  constructor(maxSize: number) {
    this.size = this.maxSize = maxSize;
  }

  /** Runs a request of `requestSize`. The limit falls when the request fails, and rises when it is fast. */
  async runRequest<Result>(
    requestSize: number,
    getTime: () => number,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    const startTime = getTime();
    try {
      const result = await sendRequest();
      const isFast = getTime() - startTime < FAST_REQUEST_MS;
      if (isFast) this.size = Math.min(this.maxSize, Math.max(this.size, 2 * requestSize));
      return result;
    } catch (error) {
      this.size = Math.ceil(requestSize / SHRINK_FACTOR);
      throw error;
    }
  }
}
