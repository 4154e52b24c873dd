import { getFileUrl } from '@sevenish/core/files/fileUrl';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { HobbyCover } from '../common/HobbyCover';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

/** `value` is the cover's file id, or null for the hobby's drawn cover. `upload` is the mutation that picks a photo. */
export const CoverField = ({ value, onChange, hobbyName = '', upload }) => {
    const choosePhoto = () => upload.mutate(undefined, { onSuccess: (file) => onChange(file?.id ?? value) });
    return (
        <Column>
            <HobbyCover hobbyName={hobbyName} photoUrl={getFileUrl(value)} height={132} style={styles.cover} />
            <Row>
                <Button
                    label={value ? 'Change photo' : 'Add a cover photo'}
                    icon="image-outline"
                    variant="tinted"
                    isCompact
                    fills
                    isBusy={upload.isPending}
                    onPress={choosePhoto}
                />
                {value ? (
                    <IconButton
                        icon="trash-outline"
                        label="Remove photo"
                        variant="tinted"
                        color="bad"
                        onPress={() => onChange(null)}
                    />
                ) : null}
            </Row>
        </Column>
    );
};

const styles = StyleSheet.create({
    cover: { borderRadius: 12 },
});
