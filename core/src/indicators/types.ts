/** An indicator computed over closed bars, which can also answer for the bar that is still open. */
export type TrackedIndicator<History, LiveValue> = {
  /** Arrays as long as the closes, NaN until the indicator is defined. */
  history: History;
  /** Returns the value of the next bar if it closed at `close`, in constant time. Changes no state. */
  getLiveValue: (close: number) => LiveValue;
};
