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

/* Each pin is one element, because a redraw takes longer the more elements there are. */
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

.map-pin.going::after {
  content: var(--tick);
  position: absolute;
  top: -8px;
  right: -8px;
  width: 18px;
  border: 2px solid var(--white);
  border-radius: 50%;
  background: var(--ink);
  color: var(--accent);
  font: 13px/18px Ionicons;
  -webkit-text-stroke: 1px;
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

.map-guide {
  position: absolute;
  top: 8px;
  left: 8px;
  z-index: 800;
  max-width: calc(100% - 68px);
  margin: 0;
  padding: 4px 8px;
  box-sizing: border-box;
  border-radius: 8px;
  background: var(--white);
  color: var(--ink);
  font: 12px/18px var(--medium);
  white-space: nowrap;
  pointer-events: none;
}

.map-guide:empty {
  display: none;
}

.map-guide li {
  display: flex;
  gap: 6px;
}

.map-guide li::before {
  content: '↑';
  transform: rotate(var(--bearing));
}

.map-guide span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

/* It stands above the credit, which takes two lines on a narrow screen. */
.map .leaflet-bottom .leaflet-control-scale {
  margin: 0 0 36px 8px;
  pointer-events: none;
}

.map .leaflet-control-scale-line {
  border-color: var(--ink);
  color: var(--ink);
  font-family: var(--medium);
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
