import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';
import hobbyGlyphMap from '@sevenish/core/hobbies/icons/hobbyIcons.json';
import hobbyFontAsset from '@sevenish/core/hobbies/icons/hobbyIcons.ttf';

/** The full set, because a newer server may name any icon in a notice. */
export const IconFont = Ionicons;

export const HobbyFont = createIconSet(hobbyGlyphMap, 'hobby-icons', hobbyFontAsset);
