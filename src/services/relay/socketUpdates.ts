import { io } from 'socket.io-client';
import type { ConnectLiveUpdates } from './liveUpdates';
import { buildRelayUrl } from './relayApi';

const MAX_RECONNECTION_DELAY_MS = 60_000;
const FIRST_REFUSAL_DELAY_MS = 1_000;

export const connectSocketUpdates: ConnectLiveUpdates = (options) => {
  const { relayUrl, readToken, refreshSubscription, onSubscription } = options;
  const { origin, pathname } = new URL(buildRelayUrl(relayUrl, '/socket.io'));
  let isClosed = false;
  let refusalDelayMs = FIRST_REFUSAL_DELAY_MS;
  let refusalTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: async (sendAuth) => sendAuth({ token: await readToken().catch(() => null) }),
  });

  socket.on('entitlement', onSubscription);
  socket.on('connect', () => {
    refusalDelayMs = FIRST_REFUSAL_DELAY_MS;
    // The relay does not replay what it sent while the socket was disconnected.
    void refreshSubscription();
  });
  socket.on('connect_error', () => {
    // Socket.IO reconnects by itself, unless the relay refused the token.
    if (socket.active) return;
    refusalTimer = setTimeout(async () => {
      await refreshSubscription();
      if (!isClosed) socket.connect();
    }, refusalDelayMs);
    refusalDelayMs = Math.min(refusalDelayMs * 2, MAX_RECONNECTION_DELAY_MS);
  });

  return () => {
    isClosed = true;
    clearTimeout(refusalTimer);
    socket.disconnect();
  };
};
