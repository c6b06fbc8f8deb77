import morphdom from './morphdom/morphdom-esm.js';

const REQUEST_TIMEOUT_MS = 20_000;

const main = document.querySelector('main');
const staleBanner = document.querySelector('#stale-banner');

function isErrorPage(mainElement) {
  return mainElement.querySelector('#error-status') !== null;
}

async function updatePage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const pageMain = page.querySelector('main[data-refresh-seconds]');
  if (!pageMain) throw new Error(`response with status ${response.status} is not a page`);
  // Stale content, such as the last known location, is more useful than an error page.
  if (isErrorPage(pageMain) && !isErrorPage(main)) throw new Error(`request failed with status ${response.status}`);

  // Patching in place keeps transitions running, and screen readers announce only what changed.
  morphdom(main, pageMain);
  document.title = page.title;
}

async function refreshPage() {
  try {
    if (!document.hidden) await updatePage();
    staleBanner.hidden = true;
  } catch {
    staleBanner.hidden = false;
  }
  scheduleRefresh();
}

function scheduleRefresh() {
  const refreshSeconds = Number(main.dataset.refreshSeconds);
  if (refreshSeconds > 0) setTimeout(refreshPage, refreshSeconds * 1000);
}

scheduleRefresh();
