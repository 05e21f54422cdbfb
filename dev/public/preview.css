/* The app's page */

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
/* Android draws no focus ring on a text input, and its scroll bars take no width. */
input:focus,
textarea:focus {
  outline: none;
}
* {
  scrollbar-width: none;
}
.camera {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.camera[data-torch='true'] {
  filter: brightness(1.3);
}

/* The phone frame */

.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color-scheme: light dark;
  background: light-dark(#e4e7ec, #17191d);
}
.phone {
  width: 100%;
  height: 100%;
  border: 0;
  color-scheme: light;
  background: #fff;
}
#panel {
  display: none;
}
@media (min-width: 800px) {
  .desk {
    gap: clamp(8px, 100vw - 792px, 40px);
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 64px);
    border: solid #0b0c0f;
    border-width: 22px 10px;
    border-radius: 32px;
    box-shadow:
      0 0 0 2px #4b5058,
      0 24px 60px #0005;
  }
  #panel {
    display: block;
    width: 372px;
    max-height: min(864px, 100% - 24px);
    border-radius: 24px;
  }
}

/* Stand-in system dialogs and the dev panel */

.system {
  --accent: light-dark(#0b57d0, #a8c7fa);
  --on-accent: light-dark(#fff, #062e6f);
  --inset: light-dark(#eef2f8, #2d3036);
  --muted: light-dark(#565c66, #b0b6c0);
  box-sizing: border-box;
  padding: 20px;
  overflow-y: auto;
  color-scheme: light dark;
  color: light-dark(#1b1c1f, #e6e8ec);
  background: light-dark(#fff, #1f2125);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;

  &:is(dialog) {
    width: 100%;
    max-width: 520px;
    max-height: 88%;
    margin: auto auto 0;
    border: 0;
    border-radius: 28px 28px 0 0;
    outline: none;
  }
  &::backdrop {
    background: #0008;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 16px;
  }
  h2 {
    margin: 0;
    font-size: 20px;
  }
  h3 {
    margin: 18px 0 8px;
    font-size: 13px;
    color: var(--muted);
  }
  p,
  small {
    margin: 0;
    color: var(--muted);
  }
  strong,
  small {
    display: block;
  }
  fieldset,
  ul {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }
  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 48px;
    border-top: 1px solid var(--inset);
    overflow-wrap: anywhere;
  }
  button {
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    font: inherit;
    color: inherit;
    background: var(--inset);
    cursor: pointer;
  }
  button:active,
  button:disabled {
    opacity: 0.6;
  }
  .text {
    flex: none;
    font-weight: 600;
    color: var(--accent);
    background: none;
  }
  .primary,
  .segments [aria-pressed='true'] {
    color: var(--on-accent);
    background: var(--accent);
  }
  .primary {
    position: sticky;
    bottom: 0;
    width: 100%;
    margin-top: 12px;
    font-weight: 600;
  }
  .upload {
    position: relative;
    display: block;
    padding: 16px;
    border: 1.5px dashed var(--accent);
    border-radius: 16px;
    text-align: center;
    font-weight: 600;
    color: var(--accent);
  }
  .upload:focus-within {
    background: var(--inset);
  }
  .upload input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
  .samples {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px;
  }
  .samples button {
    display: flex;
    flex-direction: column;
    padding: 6px 6px 8px;
    font-size: 12px;
    text-align: left;
  }
  .samples [aria-pressed='true'] {
    outline: 3px solid var(--accent);
    outline-offset: -2px;
  }
  .samples canvas {
    width: 100%;
    height: 76px;
    margin-bottom: 6px;
    border-radius: 8px;
    object-fit: cover;
    object-position: 50% 20%;
  }
  .quote {
    display: block;
    padding: 14px;
    border-radius: 12px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
    color: inherit;
    background: var(--inset);
  }
  .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px 8px;
  }
  .toggle {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 28px;
    cursor: pointer;
  }
  .toggle input {
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--accent);
  }
  .segments {
    display: flex;
    gap: 4px;
  }
  .segments button {
    flex: auto;
    padding: 0 4px;
    font-size: 13px;
    text-transform: capitalize;
  }
}
