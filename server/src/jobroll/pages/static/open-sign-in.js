// The token is in the URL's fragment, which browsers send to no server, proxy or log.
function updateAppLink() {
  const token = new URLSearchParams(window.location.hash.slice(1)).get('token') ?? '';
  document.getElementById('app-link').href = `jobroll://sign-in?token=${encodeURIComponent(token)}`;
  document.getElementById('with-token').hidden = token === '';
  document.getElementById('without-token').hidden = token !== '';
}

updateAppLink();
// A second link opened in the same tab changes only the fragment.
window.addEventListener('hashchange', updateAppLink);
