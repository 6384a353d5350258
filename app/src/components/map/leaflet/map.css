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
  pointer-events: none;
}

.map-spot {
  position: absolute;
}

/* One element a pin: a redraw costs by the element. */
.map-pin {
  width: 44px;
  height: 44px;
  margin: -22px;
  padding: 0;
  box-sizing: border-box;
  border: 3px solid var(--white);
  border-radius: 50%;
  appearance: none;
  box-shadow: var(--shadow);
  color: var(--white);
  font: 21px/38px Ionicons;
  text-align: center;
  cursor: pointer;
  contain: size layout style;
}

.map-pin.counted {
  background-color: var(--ink);
  font-family: var(--bold);
  font-size: 16px;
}

.map-pin.selected {
  z-index: 1;
  width: 56px;
  height: 56px;
  margin: -28px;
}

.map-pin.selected:not(.counted) {
  font-size: 28px;
}

.map-pin:active {
  opacity: 0.8;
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
