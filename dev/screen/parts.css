/* What the phone's system and the control panel have in common. None of it touches the app. */

.system,
.studio {
  --ground: light-dark(#f1f5f9, #0f172a);
  --surface: light-dark(#ffffff, #1e293b);
  --sunken: light-dark(#f1f5f9, #0f172a);
  --line: light-dark(#e2e8f0, #334155);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#566579, #a3b1c6);
  --accent: light-dark(#2563eb, #93c5fd);
  --on-accent: light-dark(#ffffff, #0f172a);
  --good: light-dark(#15803d, #4ade80);
  --bad: light-dark(#b91c1c, #fca5a5);
  color-scheme: light dark;
  color: var(--text);
  font:
    14px/1.4 Simulator,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

:where(.system, .studio) * {
  box-sizing: border-box;
}
:where(.system, .studio) :where(h1, h2, p, ol, figure) {
  margin: 0;
  padding: 0;
}
:where(.system, .studio) :where(button, select, input) {
  border: 0;
  padding: 0;
  background: none;
  color: inherit;
  font: inherit;
}
:where(.system, .studio) :where(button, select) {
  cursor: pointer;
}
:where(.system, .studio) :disabled {
  cursor: default;
  opacity: 0.45;
}
:where(.system, .studio) button:active:enabled {
  opacity: 0.7;
}
:where(.system, .studio) :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.icon {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
}

.app-icon {
  flex: none;
  border-radius: 23%;
}

.card {
  padding: 0 14px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px #0f172a14;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 48px;
  text-align: left;
}
.row + .row {
  border-top: 1px solid var(--line);
}
.row > .icon {
  color: var(--muted);
}
.row-label {
  flex: 1;
  min-width: 0;
}

.switch {
  flex: none;
  width: 42px;
  padding: 2px;
  border-radius: 13px;
  background: light-dark(#cbd5e1, #475569);
  transition: background 0.15s;
}
.switch::before {
  content: '';
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: #ffffff;
  transition: translate 0.15s;
}
[aria-checked='true'] > .switch {
  background: #16a34a;
}
[aria-checked='true'] > .switch::before {
  translate: 16px;
}

.tray {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.notification {
  position: relative;
  flex: none;
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
  box-shadow: 0 1px 3px #0f172a14;
}
.notification-body {
  display: flex;
  gap: 10px;
  width: 100%;
  padding: 12px 36px 12px 12px;
  text-align: left;
  white-space: pre-line;
}
.notification-body > span {
  flex: 1;
}
.notification-body strong {
  display: block;
}
.notification-body time {
  color: var(--muted);
  font-size: 12px;
  line-height: 20px;
  white-space: nowrap;
}
.notification-dismiss {
  position: absolute;
  top: 8px;
  right: 6px;
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  color: var(--muted);
}
.notification-buttons {
  display: flex;
  border-top: 1px solid var(--line);
}
.notification-buttons button {
  flex: auto;
  min-height: 44px;
  color: var(--accent);
  font-weight: 600;
}
.notification-buttons button + button {
  border-left: 1px solid var(--line);
}

.widget {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  padding: 16px;
  border-radius: 22px;
  text-align: left;
  box-shadow: 0 1px 3px #0f172a14;
}
.widget.blank {
  background: var(--surface);
  color: var(--muted);
}
.widget small {
  font-size: 12px;
}
.widget strong {
  font-size: 18px;
}
.widget-times {
  display: flex;
  gap: 8px;
  width: 100%;
}
.widget-times > span {
  display: grid;
  flex: 1;
  margin-top: 10px;
  padding: 8px 12px;
  border-radius: 14px;
}
