.share-page {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  max-width: 1248px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 clamp(16px, 4vw, 56px);
}

.icon {
  flex: none;
}

.caption {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.share-header,
.title-row,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px 24px;
}

.share-header {
  row-gap: 8px;
  padding: clamp(16px, 3vw, 28px) 0 clamp(20px, 4vw, 44px);
}

/* Logos are drawn for paper, so they keep a white background in the dark theme. */
.business-logo {
  max-width: 160px;
  height: 44px;
  padding: 4px;
  border-radius: 10px;
  background: #ffffff;
  object-fit: contain;
}

.breadcrumb {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 6px;
  margin-top: -12px;
  color: var(--text-muted);
}

.breadcrumb a {
  max-width: calc(100% - 20px);
  padding: 11px 0;
  color: var(--primary);
  font-weight: 500;
  text-decoration: none;
}

.breadcrumb a:hover {
  text-decoration: underline;
}

.breadcrumb .icon {
  width: 14px;
}

.title-row > div {
  flex: 1 1 320px;
}

.title-row h1 {
  font-size: clamp(1.75rem, 4vw, 2.5rem);
  line-height: 1.15;
  letter-spacing: -0.03em;
}

.subtitle {
  margin-top: 4px;
  color: var(--text-muted);
}

.toolbar {
  margin: 24px 0 20px;
}

.filter {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  width: 20rem;
  padding: 3px;
  border-radius: 15px;
  background: var(--inset);
}

.filter a {
  padding: 11px 8px;
  border-radius: 12px;
  color: var(--text-muted);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}

.filter a:hover {
  color: var(--text);
}

.filter a[aria-current='page'] {
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(66 94 138 / 16%);
  color: var(--text);
  font-weight: 600;
}

.subfolders {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.card-link {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 46px;
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}

.card-link:hover,
.card-link:active {
  background: var(--primary-soft);
}

.card-link .icon {
  width: 18px;
  color: var(--primary);
}

.empty-state {
  margin: 10vh auto 0;
}

.empty-state h2 {
  font-size: 1.25rem;
}

.share-footer {
  padding: 40px 0 28px;
  text-align: center;
}

@media (max-width: 600px) {
  .title-row .button,
  .filter {
    width: 100%;
  }
}
