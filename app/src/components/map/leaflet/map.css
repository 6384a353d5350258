/* The variables are the theme's, set by createMap.js. */
.map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  outline-offset: -3px;
}

.map .leaflet-names-pane {
  z-index: 450;
}

.map-pin {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: inherit;
  transition: transform 120ms;
}

.map-pin::before {
  content: attr(data-mark);
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border: 3px solid var(--white);
  border-radius: 50%;
  background: var(--ground);
  box-shadow: var(--shadow);
  color: var(--white);
  font: 19px/1 Ionicons;
}

.map-pin.counted::before {
  font: 15px/1 var(--bold);
}

.map-pin:active {
  transform: scale(0.92);
}

.map-pin.selected {
  transform: scale(1.36);
}

.map-pin:focus-visible {
  outline: 2px solid var(--ink);
}

.map-here {
  box-sizing: border-box;
  border: 3px solid var(--white);
  border-radius: 50%;
  background: var(--here);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--here) 20%, transparent);
}

.map-name {
  font-family: var(--medium);
  line-height: 1.2;
}

.map-name.city {
  font-family: var(--bold);
}

.map-name::before {
  content: '';
  position: absolute;
  inset: -4px;
  border: 1.5px solid var(--halo);
  border-radius: 50%;
  background: currentColor;
}

.map-name::after {
  content: attr(data-name);
  position: absolute;
  transform: translate(calc(var(--across) - 50%), calc(var(--down) - 50%));
  text-align: center;
  white-space: pre;
  -webkit-text-stroke: 3px var(--halo);
  paint-order: stroke;
}

@media (prefers-reduced-motion: reduce) {
  .map-pin {
    transition: none;
  }
}
