import { i18n } from '../i18n/i18n';
import type { LocationService, Position } from '../platform/types';
import { createEmitter, type Emitter } from '../utils/emitter';
import type { ApiClient } from './api/client';
import type { PingResponse } from './api/schema';
import { sendPing } from './sendPing';
import type { AppSocket } from './socket';

const IDLE_PING_INTERVAL_MS = 10_000;
const DELIVERY_PING_INTERVAL_MS = 5000;
// Without it, a position that is a few ms early would delay the ping until the next position.
const JITTER_TOLERANCE_MS = 500;

/** Sends a seller's positions to the server. It uses no React and no interval timer. */
export interface LocationReporter {
  /** Call it in the foreground. A second call only updates `hasActiveOrder`. */
  startReporting(options: { hasActiveOrder: boolean }): Promise<void>;
  stopReporting(): Promise<void>;
  handlePosition(position: Position): Promise<void>;
  /** Reports null when reporting stops. */
  onPosition: Emitter<Position | null>['subscribe'];
  onPingResponse: Emitter<PingResponse>['subscribe'];
}

/** Lives from a start to the next stop. */
interface ReportingState {
  hasActiveOrder: boolean;
  latestPosition?: Position;
  lastPing?: { timestampMs: number; hasFailed: boolean };
}

function isPingDue({ hasActiveOrder, lastPing }: ReportingState, position: Position): boolean {
  if (!lastPing) return true;
  const intervalMs = hasActiveOrder ? DELIVERY_PING_INTERVAL_MS : IDLE_PING_INTERVAL_MS;
  // The difference is negative after the phone's clock is set back.
  return Math.abs(position.timestampMs - lastPing.timestampMs) >= intervalMs - JITTER_TOLERANCE_MS;
}

export function createLocationReporter(
  location: LocationService,
  api: ApiClient,
  socket: AppSocket,
): LocationReporter {
  const positions = createEmitter<Position | null>();
  const responses = createEmitter<PingResponse>();
  let state: ReportingState | null = null;

  function startReporting({ hasActiveOrder }: { hasActiveOrder: boolean }): Promise<void> {
    state ??= { hasActiveOrder };
    state.hasActiveOrder = hasActiveOrder;
    return location.startUpdates({
      title: i18n.t('dashboard.locationNotice.title'),
      body: i18n.t('dashboard.locationNotice.body'),
    });
  }

  function stopReporting(): Promise<void> {
    state = null;
    positions.emit(null);
    return location.stopUpdates();
  }

  async function reportPosition(stateAtSend: ReportingState, position: Position): Promise<void> {
    const ping = { timestampMs: position.timestampMs, hasFailed: false };
    stateAtSend.lastPing = ping;
    const response = await sendPing(api, socket, position).catch(() => null);
    ping.hasFailed = response === null;
    // After a stop, the response may be outdated or belong to another account.
    if (!response || state !== stateAtSend) return;

    state.hasActiveOrder = response.activeOrderId !== null;
    responses.emit(response);
    if (!response.online && !response.activeOrderId) await stopReporting();
  }

  async function handlePosition(position: Position): Promise<void> {
    // The system keeps the task registered after the app's process ends, and runs it in a new one.
    if (!state) return stopReporting();

    state.latestPosition = position;
    positions.emit(position);
    if (isPingDue(state, position)) await reportPosition(state, position);
  }

  socket.on('connect', () => {
    if (state?.latestPosition && state.lastPing?.hasFailed) {
      void reportPosition(state, state.latestPosition);
    }
  });

  return {
    startReporting,
    stopReporting,
    handlePosition,
    onPosition: positions.subscribe,
    onPingResponse: responses.subscribe,
  };
}
