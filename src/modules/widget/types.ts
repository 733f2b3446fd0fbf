/**
 * What the native widgets draw. Every string is already translated and
 * formatted. `WidgetRecord.swift` and `WidgetRecord.kt` read the same keys.
 */
export interface WidgetRecord {
  version: 1;
  /**
   * The shop's reset in epoch milliseconds on the device clock, which is the
   * clock that the system's countdown uses. Null with no account or no shop:
   * the widget then shows `title` and `detail` without a countdown.
   */
  resetAt: number | null;
  /** Precedes the countdown where there is room: "Resets in". */
  countdownLabel: string;
  /** The best offer's name, or what is missing: "Not signed in", "No shop yet". */
  title: string;
  /** "Best offer · 2,175", or what to do next. */
  detail: string;
  /** Replaces `title` and the countdown from `resetAt` on: "New shop is ready". */
  expiredTitle: string;
  /** Replaces `detail` from `resetAt` on. */
  expiredDetail: string;
  /** Opened by a tap: `buyphase://shop?account=<id>`, or `buyphase://shop` with no account. */
  link: string;
}
