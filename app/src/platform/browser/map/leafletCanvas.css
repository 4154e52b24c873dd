.map-canvas.leaflet-container {
    position: absolute;
    inset: 0;
    z-index: 0;
    background: transparent;
    outline: none;
}

/* The map's frame clips an ordinary outline, and Leaflet's panes would cover an inset one. */
.map-canvas[data-pointer-focus='false']:focus-visible::after {
    content: '';
    position: absolute;
    inset: 2px;
    z-index: 1000;
    outline: auto;
    pointer-events: none;
}

.map-tiles-dark {
    filter: invert(1) hue-rotate(180deg) brightness(0.9) saturate(0.6);
}

/* Leaflet raises every SVG in its panes, which would cover a pin's icon. */
.map-canvas .leaflet-marker-icon svg {
    z-index: auto;
}
