import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import './preview/base.css';

const MIN_PANEL_LAYOUT_WIDTH = 800;

/** The panel layout loads this page again in a phone-sized iframe, which then shows the app. */
async function createPage(): Promise<ReactElement> {
  if (window.innerWidth >= MIN_PANEL_LAYOUT_WIDTH) {
    const { PanelLayout } = await import('./preview/panel/PanelLayout');
    return <PanelLayout />;
  }
  const { launchPhone } = await import('./preview/phone/launchPhone');
  return launchPhone();
}

const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';
void createPage().then((page) => createRoot(container).render(page));
