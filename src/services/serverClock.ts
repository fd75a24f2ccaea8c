/** The server's time, for deadlines: a phone's own clock can be wrong. */
export interface ServerClock {
  getNowMs(): number;
  /** `serverTime` must come from a response or event that has just arrived, never from a cache. */
  setServerTime(serverTime: string): void;
}

export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    setServerTime(serverTime) {
      offsetMs = Date.parse(serverTime) - Date.now();
    },
  };
}
