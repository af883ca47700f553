@font-face {
  font-family: Geist-Regular;
  src: url('../../assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../../assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-SemiBold;
  src: url('../../assets/fonts/Geist-SemiBold.ttf');
}

@font-face {
  font-family: GeistMono-Medium;
  src: url('../../assets/fonts/GeistMono-Medium.ttf');
}

:root {
  --page: light-dark(#dde4ee, #080b10);
  --surface: light-dark(#ffffff, #171e29);
  --inset: light-dark(#eaf1f9, #222c3a);
  --text: light-dark(#15191f, #f1f5fa);
  --muted-text: light-dark(#566070, #9fabbd);
  --primary: light-dark(#1269c9, #6db3ff);
  --danger: light-dark(#c22f2f, #ff8c8c);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The preview's own controls. The app's elements are outside this class. */
.preview-ui {
  color: var(--text);
  font:
    14px/20px Geist-Regular,
    sans-serif;

  h1,
  h2,
  h3,
  p,
  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }

  h1,
  h2,
  h3 {
    font: 16px/22px Geist-SemiBold;
  }

  small,
  ::placeholder {
    color: var(--muted-text);
    font-size: 13px;
  }

  button,
  .button,
  select,
  input:not([type='checkbox'], [type='file']),
  input::file-selector-button {
    box-sizing: border-box;
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: var(--inset);
    color: inherit;
    font: inherit;
  }

  button,
  .button,
  input::file-selector-button {
    color: var(--primary);
    font-family: Geist-Medium;
    text-decoration: none;
    cursor: pointer;
  }

  :is(button, .button):active {
    opacity: 0.6;
  }

  input[type='checkbox'] {
    width: 20px;
    height: 20px;
    accent-color: var(--primary);
  }

  input:user-invalid {
    outline: 2px solid var(--danger);
  }

  .danger {
    color: var(--danger);
  }

  .field {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 32px;

    select,
    input[type='number'] {
      width: 148px;
    }

    input[type='file'] {
      width: 102px;
      color: transparent;
      font: inherit;
    }
  }
}
