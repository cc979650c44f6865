.clock {
  --sunken: #ffffff1f;
  --accent: #ffffff;
  --on-accent: #0f172a;
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 0 0 24px 24px;
  background: linear-gradient(140deg, #0f172a, #1e293b 50%, #1e3a8a);
  color: #ffffff;
  color-scheme: dark;
}
.clock h1 {
  margin-bottom: -6px;
  color: #cbd5e1;
  font-size: 13px;
  font-weight: 400;
}
.clock-face {
  display: flex;
  align-items: center;
  gap: 6px;
}
.clock-face p {
  flex: 1;
  font-size: 15px;
}
.clock-face strong {
  margin-right: 4px;
  font-size: 32px;
  font-weight: 800;
}
.clock input {
  flex: 4;
  min-width: 0;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--sunken);
}
.clock > .action {
  min-height: 44px;
}

.panel > nav {
  display: grid;
  gap: 6px;
  padding: 14px 16px 8px;
}
.panel > nav .segments {
  background: light-dark(#e2e8f0, #020617);
}
.panel > nav button {
  min-height: 34px;
  font-size: 14px;
}

.tab:not([hidden]) {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 18px;
  overflow-y: auto;
  padding: 8px 16px 24px;
}

.section {
  display: grid;
  gap: 6px;
}
.section h2 {
  padding: 0 4px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}
.section > .action {
  background: var(--line);
}
.note {
  padding: 0 4px;
  color: var(--muted);
  font-size: 12px;
}
.empty {
  padding: 14px;
  border: 1px dashed light-dark(#94a3b8, #475569);
  border-radius: 16px;
  color: var(--muted);
  font-size: 13px;
}
.pitch {
  display: grid;
  gap: 12px;
  padding: 14px;
}

.value {
  max-width: 62%;
  color: var(--muted);
  text-align: right;
}
.value.good {
  color: var(--good);
}
.value.bad {
  color: var(--bad);
}

.action {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--sunken);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.action:hover:enabled {
  box-shadow: inset 0 0 0 40px #94a3b82e;
}
.action[data-primary='true'] {
  background: var(--accent);
  color: var(--on-accent);
  font-size: 14px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.actions .action {
  flex: auto;
  padding: 0 8px;
}
.row.actions {
  gap: 6px;
  padding: 10px 0;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--sunken);
}
.segments button {
  flex: auto;
  min-height: 28px;
  padding: 0 10px;
  border-radius: 9px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.segments [aria-pressed='true'] {
  background: light-dark(#ffffff, #334155);
  color: var(--text);
  box-shadow: 0 1px 2px #0f172a29;
}

.row select {
  max-width: 55%;
  height: 34px;
  padding: 0 8px;
  border-radius: 12px;
  background: var(--sunken);
  font-size: 13px;
  font-weight: 600;
}

.row.pending {
  align-items: start;
  padding: 10px 0;
}
.pending time {
  width: 46px;
}
.pending small {
  display: block;
  color: var(--muted);
  font-size: 12px;
  white-space: pre-line;
}
