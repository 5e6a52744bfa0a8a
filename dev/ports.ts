export const APP_PORT = 8081;
export const FEED_PORT = 8082;
