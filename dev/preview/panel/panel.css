body {
  background: var(--page);
}

.panel-layout {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  padding: 0 24px;
}

/* A short window gets a shorter phone, which keeps text sharp and the tab bar in view. */
.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 44px);
  border: 10px solid #0b0d11;
  border-radius: 56px;
  background: var(--surface);
  box-shadow:
    0 0 0 2px #4a5361,
    0 24px 60px rgb(20 35 60 / 30%);
}

.panel {
  flex: 0 1 960px;
  box-sizing: border-box;
  height: min(912px, 100%);
  padding: 24px 0;
  overflow-y: auto;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 16px;
  }

  .sections {
    columns: 300px;
    column-gap: 12px;
  }

  section {
    display: grid;
    grid-template-columns: 100%;
    gap: 6px;
    margin-bottom: 12px;
    padding: 14px 16px;
    border-radius: 18px;
    background: var(--surface);
    break-inside: avoid;
    overflow-wrap: anywhere;
  }

  .actions {
    display: flex;
    gap: 6px;
    white-space: nowrap;

    &:not(form) {
      flex-wrap: wrap;
    }

    > * {
      flex: auto;
    }

    input {
      min-width: 0;
    }
  }

  .scenes {
    display: grid;
    grid-template-columns: repeat(6, 1fr);
    gap: 6px;

    button {
      padding: 0;
      overflow: hidden;
    }

    [aria-pressed='true'] {
      box-shadow:
        0 0 0 2px var(--surface),
        0 0 0 4px var(--primary);
    }

    img {
      display: block;
      width: 100%;
      aspect-ratio: 1;
      object-fit: cover;
    }
  }

  .mails {
    max-height: 320px;
    overflow-y: auto;

    li {
      display: grid;
      gap: 6px;
      padding: 8px 0;
      border-top: 1px solid var(--inset);
    }

    summary {
      cursor: pointer;
    }

    p {
      white-space: pre-wrap;
    }
  }
}
