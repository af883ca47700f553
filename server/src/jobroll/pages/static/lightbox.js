// The server renders the lightbox, and its controls are plain links. This script follows them
// without a page load, and adds the keyboard and swiping.

const MIN_SWIPE_DISTANCE_PX = 50;
const LINK_ID_BY_KEY = {
  ArrowLeft: 'lightbox-previous',
  ArrowRight: 'lightbox-next',
  Escape: 'lightbox-close',
};

const page = document.querySelector('.share-page');
let requestedUrl = null;
let swipeStart = null;

function removeLightbox() {
  requestedUrl = null;
  const closeLink = document.getElementById('lightbox-close');
  if (closeLink) {
    document.querySelector('.lightbox').remove();
    page.inert = false;
    document.querySelector(closeLink.hash)?.focus();
  }
}

async function fetchLightbox(url) {
  const html = await (await fetch(url)).text();
  return new DOMParser().parseFromString(html, 'text/html').querySelector('.lightbox');
}

async function showLightbox(url) {
  requestedUrl = url;
  const lightbox = await fetchLightbox(url).catch(() => null);
  if (requestedUrl !== url) {
    return;
  }
  if (!lightbox) {
    // A page load shows the cause: no connection, a revoked link or a photo that has moved.
    location.reload();
    return;
  }
  const focusedId = document.activeElement.closest('.lightbox a')?.id;
  document.querySelector('.lightbox')?.remove();
  document.body.append(lightbox);
  page.inert = true;
  (document.getElementById(focusedId) ?? lightbox).focus();
}

function openPhoto(url) {
  // All photos share one history entry, so that Back returns to the grid.
  if (hasPhotoInUrl()) {
    history.replaceState(history.state, '', url);
  } else {
    history.pushState({ isOpenedFromGrid: true }, '', url);
  }
  showLightbox(url);
}

function closeLightbox(gridUrl) {
  removeLightbox();
  if (history.state?.isOpenedFromGrid) {
    history.back();
  } else {
    history.replaceState(null, '', gridUrl);
  }
}

function hasPhotoInUrl() {
  return new URLSearchParams(location.search).has('photo');
}

function hasModifierKey(event) {
  return event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
}

document.addEventListener('click', (event) => {
  const link = event.target.closest('.tile, #lightbox-previous, #lightbox-next, #lightbox-close');
  if (!link || hasModifierKey(event)) {
    return;
  }
  event.preventDefault();
  if (link.id === 'lightbox-close') {
    closeLightbox(link.href);
  } else {
    openPhoto(link.href);
  }
});

document.addEventListener('keydown', (event) => {
  if (event.key in LINK_ID_BY_KEY && !hasModifierKey(event)) {
    document.getElementById(LINK_ID_BY_KEY[event.key])?.click();
  }
});

document.addEventListener('touchstart', (event) => {
  // Two fingers zoom, and one finger pans a zoomed page.
  const canSwipe = event.touches.length === 1 && visualViewport.scale <= 1;
  swipeStart = canSwipe ? { x: event.touches[0].clientX, y: event.touches[0].clientY } : null;
});

document.addEventListener('touchend', (event) => {
  if (!swipeStart) {
    return;
  }
  const deltaX = event.changedTouches[0].clientX - swipeStart.x;
  const deltaY = event.changedTouches[0].clientY - swipeStart.y;
  if (Math.abs(deltaX) > Math.max(MIN_SWIPE_DISTANCE_PX, Math.abs(deltaY))) {
    document.getElementById(deltaX < 0 ? 'lightbox-next' : 'lightbox-previous')?.click();
  }
});

window.addEventListener('popstate', () => {
  if (hasPhotoInUrl()) {
    showLightbox(location.href);
  } else {
    removeLightbox();
  }
});
