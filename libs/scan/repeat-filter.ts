const REPEAT_WINDOW_MS = 2000;

/** The camera reports a code in every frame. A code counts again only after it has been out of view. */
export class RepeatFilter {
  private readonly lastSeenMsByCode = new Map<string, number>();

  /** Returns true, and extends the code's window, when `tagCode` was recorded and has stayed in view. */
  isRepeat(tagCode: string): boolean {
    const isRepeat = Date.now() - (this.lastSeenMsByCode.get(tagCode) ?? 0) < REPEAT_WINDOW_MS;
    if (isRepeat) this.recordCode(tagCode);
    return isRepeat;
  }

  recordCode(tagCode: string): void {
    this.lastSeenMsByCode.set(tagCode, Date.now());
  }
}
