.lock-screen {
  background: linear-gradient(var(--heroEnd), var(--textOnLight)) border-box;
}

.panel .widgets {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0;
  border: 0;
  background: none;
}

.panel :is(.rectangular-widget, .notification) {
  display: grid;
  align-content: center;
  padding: 8px 12px;
  border: 0;
  border-radius: 18px;
  background: var(--glassTop);
  text-align: left;
}

.notification {
  width: 100%;
}

.rectangular-widget {
  width: 148px;
  min-height: 56px;
}

.rectangular-widget time {
  font:
    18px/22px 'SpaceGrotesk-SemiBold',
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.circular-widget {
  width: 72px;
  fill: currentColor;
  font-size: 15px;
  text-anchor: middle;
}

.circular-widget circle {
  cx: 36px;
  cy: 36px;
  r: 33px;
  fill: none;
  stroke: var(--glassTop);
  stroke-width: 5px;
  rotate: -90deg;
  transform-origin: center;
}

.circular-widget circle + circle {
  stroke: currentColor;
}

.requests {
  height: 180px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  color: var(--text2);
  font: 12px/20px monospace;
}

.requests li {
  display: grid;
  grid-template-columns: 40px 40px 1fr;
}

.requests span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
