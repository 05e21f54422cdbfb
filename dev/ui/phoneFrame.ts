/** Keep equal to the breakpoint in public/preview.css. */
const WIDE_WINDOW_MIN_WIDTH_PX = 800;

export function needsPhoneFrame(): boolean {
  return window === parent && innerWidth >= WIDE_WINDOW_MIN_WIDTH_PX;
}

/** Loads this page again in a phone-sized iframe, so that Modals and Dimensions see a phone. */
export function showPhoneFrame(): void {
  document.body.className = 'desk';
  document.body.innerHTML = `
    <iframe class="phone" title="Form Naap" src="/" allow="camera; clipboard-write"></iframe>
    <aside id="panel" class="system"></aside>`;
}

/** Null when the app fills the window. */
export function findPanelContainer(): HTMLElement | null {
  return window.frameElement?.ownerDocument.getElementById('panel') ?? null;
}
