import { useRef } from 'react';

const END_TOLERANCE = 48;

/**
 * Returns list props that keep `listRef` at its end until the member scrolls up. FlashList's own
 * autoscrollToBottomThreshold stops following when the keyboard or a tall card moves the end away at once.
 */
export function useEndFollowing(listRef, { startsAtEnd, isEnabled, onAtEndChange }) {
    const scrollRef = useRef({ isAtEnd: startsAtEnd, offset: 0 });

    const followEnd = () => {
        if (isEnabled && scrollRef.current.isAtEnd) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        }
    };

    const handleScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height <= END_TOLERANCE;
        const hasScrolledUp = contentOffset.y < scrollRef.current.offset;
        const isAtEnd = isNearEnd || (scrollRef.current.isAtEnd && !hasScrolledUp);
        scrollRef.current = { isAtEnd: isEnabled && isAtEnd, offset: contentOffset.y };
        onAtEndChange(scrollRef.current.isAtEnd);
    };

    // A list that starts at its top sends no scroll event, and is at its end only if all of it fits.
    const handleLoad = () => {
        const list = listRef.current;
        scrollRef.current.isAtEnd ||= list.getChildContainerDimensions().height <= list.getWindowSize().height;
        onAtEndChange(scrollRef.current.isAtEnd);
    };

    return { onLoad: handleLoad, onScroll: handleScroll, onLayout: followEnd, onContentSizeChange: followEnd };
}
