body {
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

.phone-screen {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}

/*
 * A phone keeps the layout of a covered screen. The navigator's web build sets `display: none`,
 * which makes a list measure its rows as empty and lose its scroll position.
 */
.phone-screen div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;

  [style*='visibility'] {
    visibility: inherit !important;
  }
}

.device-image {
  position: absolute;
  width: 100%;
  height: 100%;
  user-select: none;
}

/* React Native's StatusBar does nothing in a browser, so the bars invert what is below them. */
.status-bar,
.home-bar {
  position: fixed;
  z-index: 20001;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

/* The inverse of a sheet's grey backdrop is the same grey. */
.phone-screen:has([role='dialog']) .status-bar {
  mix-blend-mode: normal;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  box-sizing: border-box;
  padding: 9px 28px 0 44px;

  /* Generated content keeps the time out of tests' text queries. */
  &::before {
    content: attr(data-time);
    flex: 1;
    font: 16px Geist-SemiBold;
  }
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-backdrop {
  position: fixed;
  inset: 0;
  z-index: 20000;
  display: flex;
  background: rgb(0 0 0 / 30%);

  &.alert {
    align-items: center;
    padding: 48px;
    text-align: center;
  }

  &.sheet {
    align-items: end;
    padding: 64px 8px 28px;
  }
}

.system-dialog {
  display: grid;
  flex: 1;
  gap: 10px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 20px;
  border-radius: 28px;
  background: var(--surface);
  overflow: auto;
  overflow-wrap: anywhere;

  > button {
    min-height: 44px;
  }
}

.file-downloads li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 0;

  p {
    flex: 1;
  }
}

#root:empty::after {
  content: 'Preparing the device…';
  display: grid;
  place-items: center;
  height: 100%;
  color: var(--muted-text);
  font: 15px Geist-Regular;
}
