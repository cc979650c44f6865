body:has(.system.ios) {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
body:has(.system.android) {
  --inset-top: 36px;
  --inset-bottom: 24px;
}

/* A desktop browser has no notch, so whatever measures the safe area is given the phone's. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* Korean breaks between words, as it does on a phone. */
body {
  word-break: keep-all;
}

/* A phone's scroll bars take no room. */
body:has(.system) * {
  scrollbar-width: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

.app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

/* Above the app's modals, which react-native-web puts at 9999. */
.system > * {
  position: fixed;
  z-index: 10000;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 4px 28px 0 36px;
  color: #ffffff;
  font-size: 15px;
  font-weight: 600;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar + .status-bar {
  mix-blend-mode: saturation;
}
.android .status-bar {
  padding: 2px 20px 0 24px;
  font-size: 14px;
}
.status-bar > span {
  display: flex;
  align-items: center;
  gap: 4px;
}
.status-bar [data-time]::before {
  content: attr(data-time);
}

.home-bar {
  inset: auto calc(50% - 67px) 0;
  width: 134px;
  height: 24px;
}
.home-bar::before {
  content: '';
  display: block;
  height: 5px;
  border-radius: 3px;
  backdrop-filter: invert(1) grayscale(1) contrast(9);
}

.banner {
  inset: calc(var(--inset-top) + 2px) 8px auto;
  animation: drop-in 8s both;
}
.banner:hover {
  animation-play-state: paused;
}
.banner .notification {
  --surface: light-dark(#ffffff, #334155);
  --line: light-dark(#e2e8f0, #475569);
  box-shadow:
    0 12px 32px #0f172a59,
    0 0 0 1px var(--line);
}
@keyframes drop-in {
  0%,
  100% {
    translate: 0 calc(-100% - 80px);
  }
  4%,
  96% {
    translate: 0 0;
  }
}

.home-screen {
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: calc(var(--inset-top) + 16px) 16px calc(var(--inset-bottom) + 8px);
  background: linear-gradient(#020617, #1e3a8a 55%, #312e81 85%, #020617);
  color: #ffffff;
}
.home-screen header {
  display: grid;
  font-size: 17px;
  text-align: center;
}
.home-screen header time {
  font-size: 72px;
  font-weight: 700;
  line-height: 1.1;
}
.home-screen .tray {
  flex: 1;
  overflow-y: auto;
  border-radius: 18px;
}
.home-screen nav {
  display: flex;
  justify-content: center;
  gap: 28px;
}
.home-screen nav button {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-size: 12px;
}
.settings-icon {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 14px;
  background: linear-gradient(#94a3b8, #64748b);
}

.system-settings {
  inset: 0;
  overflow-y: auto;
  padding: var(--inset-top) 16px var(--inset-bottom);
  background: var(--ground);
  font-size: 16px;
}
.system-settings .back {
  display: flex;
  align-items: center;
  min-height: 44px;
  margin-left: -8px;
  color: var(--accent);
}
.system-settings h1 {
  font-size: 30px;
}
.system-settings h2 {
  margin: 20px 14px 6px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}

.prompt {
  inset: 0;
  display: grid;
  background: #02061780;
}
.prompt > div {
  background: var(--surface);
  text-align: center;
}
.prompt h1 {
  padding: 20px 20px 4px;
  font-size: 17px;
}
.prompt p {
  padding: 0 20px 18px;
  color: var(--muted);
  white-space: pre-line;
}
.prompt-choices {
  display: flex;
}
.prompt-choices button {
  flex: 1;
  min-height: 48px;
  border-top: 1px solid var(--line);
  color: var(--accent);
  font-size: 16px;
}
.prompt-choices button:last-child {
  font-weight: 700;
}
.prompt.alert > div {
  place-self: center;
  width: 280px;
  border-radius: 20px;
}
.prompt.alert button + button {
  border-left: 1px solid var(--line);
}
.prompt.sheet > div {
  align-self: end;
  padding-bottom: var(--inset-bottom);
  border-radius: 24px 24px 0 0;
}
.prompt.sheet .prompt-choices {
  flex-direction: column;
}
