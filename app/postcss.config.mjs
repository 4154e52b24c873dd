/**
 * Leaflet's style sheet references images for its default marker and layer control, which the app does not use.
 * Expo cannot bundle an image from CSS and warns about each reference.
 */
const removeLeafletImages = {
    postcssPlugin: 'remove-leaflet-images',
    Declaration(declaration) {
        if (declaration.source.input.file.endsWith('leaflet.css') && declaration.value.startsWith('url(images/')) {
            declaration.remove();
        }
    },
};

export default { plugins: [removeLeafletImages] };
