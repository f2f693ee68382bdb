/** What the stand-in passes to each of its routers. */
export interface StandInContext {
  /** The origin under which phones, browsers and the API reach the stand-in. */
  publicUrl: string;
  /** The day number (see calendar.ts) whose prices the shops publish. */
  getToday: () => number;
  /** Registers a function that clears a router's state. It runs before each end-to-end test. */
  onReset: (listener: () => void) => void;
}
