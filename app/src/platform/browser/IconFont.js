import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../../assets/icons/interfaceIcons.json';
import font from '../../assets/icons/interfaceIcons.ttf';

/** The Ionicons glyphs that the source code names. A browser build always matches its server's version. */
export const IconFont = createIconSet(glyphMap, 'interface-icons', font);
