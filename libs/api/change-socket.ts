import { io } from "socket.io-client";

interface ChangeSocketOptions {
  apiUrl: string;
  token: string;
  onConnect: () => void;
  onChange: () => void;
}

export function openChangeSocket({ apiUrl, token, onConnect, onChange }: ChangeSocketOptions) {
  const socket = io(apiUrl, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });

  // An inactive socket was closed by the server. The pull finds out whether the session ended.
  const handleClose = () => {
    if (!socket.active) onChange();
  };
  socket.on("connect", onConnect);
  socket.on("changed", onChange);
  socket.on("connect_error", handleClose);
  socket.on("disconnect", handleClose);

  return {
    /** Skips the remaining backoff delay. */
    reconnect(): void {
      if (!socket.connected) socket.disconnect().connect();
    },
    close(): void {
      socket.removeAllListeners().disconnect();
    },
  };
}
