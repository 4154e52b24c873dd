import { SECOND_MS } from '@sevenish/core/common/durations';
import hobbyGlyphMap from '@sevenish/core/hobbies/icons/hobbyIcons.json';
import hobbyFontAsset from '@sevenish/core/hobbies/icons/hobbyIcons.ttf';
import { Asset } from 'expo-asset';
import { StyleSheet, Text } from 'react-native';
import interfaceGlyphMap from '../../assets/icons/interfaceIcons.json';
import interfaceFontAsset from '../../assets/icons/interfaceIcons.ttf';

const RETRY_DELAY_MS = 3 * SECOND_MS;

/** Repeats a failed download, which expo-font does not, so icons appear once the connection is back. */
function loadFont(fontFamily, url) {
    const fontFace = new FontFace(fontFamily, `url("${url}")`, { display: 'block' });
    document.fonts.add(fontFace);
    fontFace.load().catch(() => {
        document.fonts.delete(fontFace);
        setTimeout(() => loadFont(fontFamily, url), RETRY_DELAY_MS);
    });
}

function createIconFont(fontFamily, glyphMap, fontAsset) {
    loadFont(fontFamily, Asset.fromModule(fontAsset).uri);
    const styles = StyleSheet.create({ glyph: { fontFamily, fontWeight: 'normal', userSelect: 'none' } });
    return function Glyph({ name, size, color, style, ...props }) {
        return (
            <Text style={[styles.glyph, { fontSize: size, color }, style]} {...props}>
                {name in glyphMap ? String.fromCodePoint(glyphMap[name]) : '?'}
            </Text>
        );
    };
}

/** The Ionicons glyphs that the source code names. A browser build always matches its server's version. */
export const IconFont = createIconFont('interface-icons', interfaceGlyphMap, interfaceFontAsset);

export const HobbyFont = createIconFont('hobby-icons', hobbyGlyphMap, hobbyFontAsset);
