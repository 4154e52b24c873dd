import { useMemo } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useOpenProfile } from '../../../hooks/useOpenProfile';
import { getTextSegments } from '../../../utils/chat/textSegments';
import { showErrorToast } from '../../../utils/toasts';
import { AppText } from '../../common/AppText';
import { InlineLink } from '../InlineLink';

const openLink = (url) => Linking.openURL(url).catch(() => showErrorToast({ message: "We couldn't open that link." }));

/** A message's text, with tappable links and mentions. */
export const MessageText = ({ message: { body, mentions }, isOwn }) => {
    const openProfile = useOpenProfile();
    const segments = useMemo(() => getTextSegments({ body, mentions }), [body, mentions]);

    const renderSegment = ({ text, url, userId }, index) =>
        url || userId ? (
            <InlineLink
                key={index}
                color={isOwn ? 'onGradient' : 'brandText'}
                style={url ? styles.link : styles.mention}
                onPress={() => (url ? openLink(url) : openProfile(userId))}
            >
                {text}
            </InlineLink>
        ) : (
            text
        );

    return <AppText color={isOwn ? 'onGradient' : 'text'}>{segments.map(renderSegment)}</AppText>;
};

const styles = StyleSheet.create({
    link: { textDecorationLine: 'underline' },
    mention: { fontWeight: '700' },
});
