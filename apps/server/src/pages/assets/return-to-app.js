// The web app opens this page in a new tab and keeps its own state. If the tab cannot close, the link is followed.
document.addEventListener('click', (event) => {
  if (event.target.closest('a[data-returns-to-app][href^="http"]')) window.close();
});
