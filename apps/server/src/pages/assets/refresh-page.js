const REQUEST_TIMEOUT_MS = 20_000;

const main = document.querySelector('main');
const offlineBanner = document.querySelector('#offline-banner');

async function fetchPage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const pageMain = page.querySelector('main[data-refresh-seconds]');
  if (!pageMain) throw new Error(`response with status ${response.status} is not a page`);
  return { title: page.title, content: pageMain.innerHTML, refreshSeconds: pageMain.dataset.refreshSeconds };
}

async function refreshPage() {
  try {
    const page = await fetchPage();
    // Replacing identical content would restart animations and repeat screen reader announcements.
    if (page.content !== main.innerHTML) main.innerHTML = page.content;
    main.dataset.refreshSeconds = page.refreshSeconds;
    document.title = page.title;
    offlineBanner.hidden = true;
  } catch {
    offlineBanner.hidden = false;
  }
  scheduleRefresh();
}

function scheduleRefresh() {
  const refreshSeconds = Number(main.dataset.refreshSeconds);
  if (refreshSeconds > 0) setTimeout(refreshPage, refreshSeconds * 1000);
}

scheduleRefresh();
