import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { getNodePosition, NODE_WIDTH } from '../../components/tournaments/bracket/bracketGeometry';
import { GUTTER, MAX_APP_WIDTH } from '../../constants/theme';

// Scrolling renders again only once per step, and matches this far outside the window stay mounted.
const SCROLL_STEP = 400;
const OVERSCAN = 2 * SCROLL_STEP;

/** Tracks which part of a bracket is in view, and scrolls `focusNode` into view once the bracket has a size. */
export function useBracketViewport(focusNode) {
    const horizontalRef = useRef(null);
    const verticalRef = useRef(null);
    const hasFocusedRef = useRef(false);
    const [scrollY, setScrollY] = useState(0);
    const { width: windowWidth, height: windowHeight } = useWindowDimensions();

    const scrollToFocus = ({ animated }) => {
        const { left, top } = getNodePosition(focusNode);
        const visibleWidth = Math.min(windowWidth, MAX_APP_WIDTH);
        horizontalRef.current.scrollTo({ x: Math.max(0, left + NODE_WIDTH + GUTTER - visibleWidth), animated });
        verticalRef.current.scrollTo({ y: Math.max(0, top - windowHeight / 4), animated });
    };

    return {
        horizontalRef,
        verticalRef,
        scrollToFocus,
        isInView: (top, bottom) => bottom >= scrollY - OVERSCAN && top <= scrollY + windowHeight + OVERSCAN,
        handleScroll: ({ nativeEvent }) =>
            setScrollY(Math.floor(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP),
        handleContentSizeChange() {
            if (!hasFocusedRef.current) {
                hasFocusedRef.current = true;
                scrollToFocus({ animated: false });
            }
        },
    };
}
