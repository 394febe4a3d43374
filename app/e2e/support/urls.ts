// These defaults differ from those of `npm run dev`, so that both can run at once.
export const { PORT = '3010', PREVIEW_PORT = '5183' } = process.env;

export const API_BASE_URL = `http://localhost:${PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
