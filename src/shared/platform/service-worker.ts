/** A phone build carries its own files, so only the web twin has anything to do. */
export function registerServiceWorker(): void {}
