import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DocumentAttachment } from '../../chat/messages/DocumentAttachment';
import { Button } from '../../common/Button';
import { RemoteImage } from '../../common/RemoteImage';

/** A reported photo can be distressing, so it loads only on request and is never cached on the device. */
export const EvidenceFile = ({ file }) => {
    // An id and not a flag, because a recycled list row keeps its state.
    const [revealedFileId, setRevealedFileId] = useState(null);
    if (file.type === 'document') {
        return <DocumentAttachment file={file} />;
    }
    if (revealedFileId !== file.id) {
        return (
            <Button
                label="Show photo"
                icon="eye-outline"
                variant="outlined"
                isCompact
                onPress={() => setRevealedFileId(file.id)}
            />
        );
    }
    return (
        <RemoteImage
            path={file.url}
            label="Reported photo"
            cachePolicy="none"
            contentFit="contain"
            style={[styles.photo, { aspectRatio: file.width / file.height }]}
        />
    );
};

const styles = StyleSheet.create({
    photo: { width: '100%', maxHeight: 480, borderRadius: 8 },
});
