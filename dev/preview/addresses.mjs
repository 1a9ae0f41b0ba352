export const LOOPBACK_ADDRESS = '127.0.0.1';
export const API_PORT = Number(process.env.PORT ?? 3000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
export const PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${PREVIEW_PORT}`;
