import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { App } from '../App.js';
import { FakeDialog } from './fakes/FakeDialog.js';
import { openExternalLinksInNewTab } from './frame/externalLinks.js';
import { preventHiddenOverflowScrolling } from './frame/hiddenOverflow.js';
import { PreviewFrame } from './frame/PreviewFrame.js';
import { installSimulatedLocation } from './frame/simulatedLocation.js';
import { createPreviewServices } from './services.js';

const MIN_DESKTOP_WIDTH = 760;
// A native stack keeps the layout of covered screens; the web stack collapses them, which moves sheets.
const COVERED_SCREEN_CSS = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;
// A mouse drag on a sheet would start a text selection, whose autoscroll moves the sheet.
const NO_SELECTION_CSS = 'body { user-select: none; }';

installSimulatedLocation();
openExternalLinksInNewTab();
preventHiddenOverflowScrolling();
const servicesPromise = createPreviewServices();

function PreviewApp() {
  return <App services={use(servicesPromise)} />;
}

function Preview() {
  return (
    <Suspense>
      <style>{COVERED_SCREEN_CSS}</style>
      <style>{NO_SELECTION_CSS}</style>
      <PreviewApp />
      <FakeDialog />
    </Suspense>
  );
}

// The frame loads this same page in a phone-width iframe, where the app itself is registered.
registerRootComponent(window.innerWidth >= MIN_DESKTOP_WIDTH ? PreviewFrame : Preview);
