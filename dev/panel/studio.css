.studio {
  --panel-width: min(400px, 100vw - 32px);
  display: flex;
  flex: 1;
  min-width: 0;
  background: light-dark(#cbd5e1, #020617);
}

.stage {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: safe center;
  gap: 32px;
  overflow: auto;
  padding: 12px 16px 4px;
}

.bezel {
  padding: 9px;
  border-radius: 52px;
  background: #020617;
  box-shadow:
    0 0 0 2px #475569,
    0 24px 60px #0f172a4d;
}
[data-phones='2'] [data-selected='true'] .bezel {
  box-shadow:
    0 0 0 3px var(--accent),
    0 24px 60px #0f172a4d;
}
.bezel iframe {
  display: block;
  width: 390px;
  height: clamp(560px, 100dvh - 72px, 844px);
  border: 0;
  border-radius: 43px;
  background: var(--ground);
}

.phone figcaption {
  display: flex;
  justify-content: center;
  gap: 14px;
  padding-top: 10px;
  font-size: 13px;
  font-weight: 600;
}
.phone figcaption a {
  display: flex;
  align-items: center;
  gap: 4px;
  color: light-dark(#334155, #a3b1c6);
  font-weight: 400;
  text-decoration: none;
}

.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: var(--panel-width);
  background: var(--ground);
  box-shadow: 0 0 32px #0f172a26;
}

.drawer-handle {
  display: none;
}

/* With no room for both phones, only the chosen one shows. The other keeps running. */
@media (width < 1280px) {
  .phone[data-selected='false'] {
    position: fixed;
    visibility: hidden;
  }
}

@media (width < 840px) {
  .panel,
  .drawer-handle {
    position: fixed;
    transition:
      translate 0.2s,
      visibility 0.2s;
  }
  .panel {
    inset: 0 auto 0 100%;
    visibility: hidden;
  }
  .drawer-handle {
    inset: 45% 0 auto auto;
    display: grid;
    place-items: center;
    width: 28px;
    height: 64px;
    border-radius: 14px 0 0 14px;
    background: #334155;
    color: #ffffff;
  }
  [data-drawer-open='true'] :is(.panel, .drawer-handle) {
    translate: calc(-1 * var(--panel-width));
    visibility: visible;
  }
}

/* A window as narrow as a phone is the phone. */
@media (width < 480px) {
  .stage,
  .bezel {
    padding: 0;
    border-radius: 0;
  }
  .bezel iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
  }
  .phone figcaption {
    display: none;
  }
}
