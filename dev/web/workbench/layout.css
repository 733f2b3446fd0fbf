.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  justify-content: center;
  gap: 24px;
  padding-left: 24px;
  color-scheme: dark;
  background: var(--bg);
  color: var(--text);
  font:
    13px/18px 'SpaceGrotesk-Medium',
    sans-serif;
}

.workbench :is(h1, h2, h3, p) {
  margin: 0;
}

.workbench :is(h1, h2, h3, strong) {
  font-family: 'SpaceGrotesk-Bold', sans-serif;
  font-weight: normal;
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  border: 10px solid var(--black);
  border-radius: 36px;
  outline: 1px solid var(--glassBorder);
  overflow: clip;
}

.phone iframe {
  border: 0;
  transform-origin: 0 0;
}

.phone p {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--black);
  color: var(--text2);
}

.panel {
  display: flex;
  flex: 0 1 800px;
  min-width: 0;
  flex-direction: column;
  gap: 12px;
  padding: 24px 24px 24px 0;
  overflow-y: auto;
}

.panel h1 {
  font-size: 24px;
  line-height: 32px;
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 12px;
}

.group {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--surface);
}

.group > :not(button) {
  width: 100%;
}

.group output:empty {
  position: absolute;
  width: 0;
}

.hint {
  color: var(--text3);
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}

.success {
  color: var(--win);
}

.error {
  color: var(--loss);
}
