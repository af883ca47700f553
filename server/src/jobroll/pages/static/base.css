@font-face {
  font-family: Geist;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Geist-Regular.ttf') format('truetype');
}

@font-face {
  font-family: Geist;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Geist-Medium.ttf') format('truetype');
}

@font-face {
  font-family: Geist;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Geist-SemiBold.ttf') format('truetype');
}

:root {
  color-scheme: light dark;
  --page: #f5faff;
  --page-gradient: linear-gradient(150deg, #fffcf6, #f5faff 35%, #ebf4fe 72%, #fbf7e9);
  --surface: #ffffff;
  --inset: #eaf1f9;
  --border: #dfe8f3;
  --text: #15191f;
  --text-muted: #566070;
  --primary: #1269c9;
  --on-primary: #ffffff;
  --primary-soft: #e6f1fd;
  --card-shadow: 0 8px 26px rgb(66 94 138 / 10%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c121b;
    --page-gradient: linear-gradient(150deg, #10141b, #0c121b 50%, #0b1522);
    --surface: #171e29;
    --inset: #222c3a;
    --border: #293446;
    --text: #f1f5fa;
    --text-muted: #9fabbd;
    --primary: #6db3ff;
    --on-primary: #07182b;
    --primary-soft: #16304d;
    --card-shadow: 0 0 0 1px #222c3a;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

html {
  background: var(--page);
}

body {
  min-height: 100dvh;
  margin: 0;
  background: var(--page-gradient);
  color: var(--text);
  font-family: Geist, system-ui, sans-serif;
  line-height: 1.375;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
p {
  margin: 0;
}

h1,
h2 {
  font-weight: 600;
  letter-spacing: -0.02em;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  filter: brightness(0.86);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 600;
}

.message-page {
  display: grid;
  grid-template-rows: 1fr auto;
  place-items: center;
  gap: 32px;
  min-height: 100dvh;
  padding: 32px 24px 40px;
}

.message {
  width: 100%;
  max-width: 360px;
  text-align: center;
}

.message h1 {
  font-size: 1.375rem;
  text-wrap: balance;
}

.message p {
  margin-top: 8px;
  color: var(--text-muted);
  text-wrap: balance;
}

.message .button {
  width: 100%;
  margin-top: 24px;
}

.message .message-address {
  margin-top: 20px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
  color: var(--text);
  font-weight: 600;
  overflow-wrap: anywhere;
  user-select: all;
}

.message .message-hint {
  margin-top: 16px;
  font-size: 0.875rem;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin: 0 auto 20px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
  color: var(--text-muted);
}

.message-icon img {
  width: 100%;
}

.message-icon svg {
  width: 34px;
  height: 34px;
}
