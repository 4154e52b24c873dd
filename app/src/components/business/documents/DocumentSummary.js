import { formatFileSize } from '@sevenish/core/files/fileSize';
import { formatDay } from '@sevenish/core/time/format';
import { StyleSheet } from 'react-native';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { IconDisc } from '../../common/IconDisc';
import { NameText } from '../../common/NameText';
import { RemoteImage } from '../../common/RemoteImage';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';

const THUMBNAIL_SIZE = 48;

/** A document's picture, name and details, for use inside a tappable card or row. */
export const DocumentSummary = ({ document }) => (
    <Row gap={12}>
        {document.type === 'image' ? (
            <RemoteImage path={document.url} style={styles.thumbnail} />
        ) : (
            <IconDisc icon="document-text" size={THUMBNAIL_SIZE} />
        )}
        <Column gap={4} fills>
            <NameText numberOfLines={2}>{document.name}</NameText>
            <Row wraps>
                <AppText variant="caption" color="quiet">
                    {formatFileSize(document.sizeBytes)} · {formatDay(document.createdAt)}
                </AppText>
                {document.visibleTo === 'staff' ? <Tag icon="lock-closed" label="Staff only" color="caution" /> : null}
            </Row>
        </Column>
        <Icon name="chevron-forward" color="quiet" />
    </Row>
);

const styles = StyleSheet.create({
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 12 },
});
