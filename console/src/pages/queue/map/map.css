.chart-map {
  --boat: var(--primary);
  position: relative;
  /* Keeps Leaflet's layers under the console's own. */
  isolation: isolate;
  height: clamp(11rem, 27vh, 28rem);
  background: var(--sea);
  border-radius: var(--radius);
  &[data-doubted="true"] {
    --boat: var(--muted);
  }
  > .button {
    position: absolute;
    top: 10px;
    right: 10px;
    z-index: 1000;
    padding-inline: 0.5rem;
  }
  .leaflet-container {
    height: 100%;
    font: inherit;
    font-size: 0.6875rem;
    background: var(--sea);
    border: 1px solid var(--line);
    border-radius: var(--radius);
  }
  .leaflet-bar a,
  .leaflet-tooltip,
  .leaflet-container .leaflet-control-attribution,
  .map-scale {
    color: var(--text);
    background: var(--surface);
    border-color: var(--outline);
  }
  .leaflet-container img.leaflet-tile {
    mix-blend-mode: normal;
  }
}
[data-theme="dark"] .map-chart {
  filter: invert(1) hue-rotate(180deg) brightness(1.15);
}
.map-grid {
  --rule:
    color-mix(in srgb, var(--outline) 35%, transparent) 1px, transparent 0;
  background: linear-gradient(var(--rule)), linear-gradient(90deg, var(--rule));
  background-size: 64px 64px;
}
.map-scale {
  text-align: center;
  white-space: nowrap;
  border: 2px solid;
  border-top: 0;
}
.map-track {
  stroke: var(--boat);
}
.map-start {
  fill: var(--surface);
  fill-opacity: 1;
  stroke: var(--boat);
  stroke-width: 2;
}
.map-accuracy {
  fill: var(--boat);
  stroke: none;
}
.map-boat {
  filter: drop-shadow(0 0 1px var(--surface))
    drop-shadow(0 0 1px var(--surface));
  > div {
    height: 100%;
    background: var(--boat);
  }
}
.map-stopped {
  clip-path: circle(33%);
}
.map-under-way {
  clip-path: polygon(50% 0, 88% 100%, 50% 78%, 12% 100%);
}

.overview .chart-map {
  height: auto;
  .leaflet-container {
    border: 0;
    border-radius: 0;
  }
  .leaflet-tooltip {
    font-size: 0.8125rem;
  }
}
.map-case {
  fill: var(--case);
  fill-opacity: 1;
  stroke: var(--text);
  stroke-width: 1;
  &[data-case="danger"] {
    stroke: var(--surface);
    stroke-width: 2.5;
  }
}
.map-legend {
  position: absolute;
  top: 10px;
  left: 3.5rem;
  display: flex;
  gap: 0.75rem;
  padding: 0.3rem 0.6rem;
  font-size: 0.75rem;
  list-style: none;
  background: var(--surface);
  border: 1px solid var(--line);
  border-radius: var(--radius);
  [data-case]::before {
    content: "";
    display: inline-block;
    width: 0.65rem;
    height: 0.65rem;
    margin-right: 0.3rem;
    background: var(--case);
    border-radius: 50%;
  }
}
