const PAGE_PATH = '/index.html';

/**
 * Metro serves the preview at /index.html only, and answers other paths with the phones' manifest. So that a
 * reload works there, the address bar shows `/index.html?path=/feed`, and the plain path is put back whenever
 * the navigator is about to read it. The static preview serves every path and needs none of this.
 */
export function adaptHistoryToMetro(): void {
  if (location.pathname !== PAGE_PATH) return;
  const pushState = history.pushState.bind(history);
  const replaceState = history.replaceState.bind(history);

  const toPageUrl = (path: unknown): string => `${PAGE_PATH}?${new URLSearchParams({ path: String(path) })}`;

  function restoreAppPath(): void {
    replaceState(history.state, '', new URLSearchParams(location.search).get('path') ?? '/');
  }

  history.pushState = (state, title, path) => pushState(state, title, toPageUrl(path));
  history.replaceState = (state, title, path) => replaceState(state, title, toPageUrl(path));
  addEventListener('popstate', restoreAppPath);
  restoreAppPath();
}
