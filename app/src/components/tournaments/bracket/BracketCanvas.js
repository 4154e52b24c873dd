import { collectPathNodes, findFocusNode, hasSide } from '@sevenish/core/tournaments/bracketLayout';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { getTint, GUTTER } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useBracketViewport } from '../../../hooks/tournaments/useBracketViewport';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { FloatingButton } from '../../common/FloatingButton';
import { Row } from '../../common/Row';
import { COLUMN_GAP, getCanvasSize, getLinkEnds, getNodePosition, NODE_HEIGHT, NODE_WIDTH } from './bracketGeometry';
import { BracketLink } from './BracketLink';
import { BracketNode } from './BracketNode';

/** Draws a computeBracketLayout value. It pans both ways, and mounts only what is near the window. */
export const BracketCanvas = ({ tournament, layout }) => {
    const styles = useStyles();
    const ownId = tournament.myEntrant?.id;
    const { nodes, columnLabels } = layout;
    const { horizontalRef, verticalRef, isInView, scrollToFocus, handleScroll, handleContentSizeChange } =
        useBracketViewport(findFocusNode(nodes, ownId));
    const pathNodes = useMemo(() => collectPathNodes(nodes, ownId), [nodes, ownId]);
    const { width, height } = getCanvasSize(layout);

    const renderLink = (feeder, node) => {
        const ends = getLinkEnds(feeder, node);
        return isInView(Math.min(ends.fromY, ends.toY), Math.max(ends.fromY, ends.toY)) ? (
            <BracketLink
                key={feeder.match.number}
                ends={ends}
                isHighlighted={pathNodes.has(feeder) && pathNodes.has(node)}
            />
        ) : null;
    };

    const renderNode = (node) => {
        const { top } = getNodePosition(node);
        return isInView(top, top + NODE_HEIGHT) ? (
            <BracketNode
                key={node.match.number}
                tournament={tournament}
                node={node}
                isHighlighted={hasSide(node.match, ownId)}
            />
        ) : null;
    };

    return (
        <Column gap={0} fills>
            <ScrollView ref={horizontalRef} horizontal bounces={false} onContentSizeChange={handleContentSizeChange}>
                <View style={{ width }}>
                    <Row gap={COLUMN_GAP} style={styles.headings}>
                        {columnLabels.map((label) => (
                            <View key={label} style={styles.heading}>
                                <AppText variant="small" color="brandText" isBold isCentered numberOfLines={1}>
                                    {label}
                                </AppText>
                            </View>
                        ))}
                    </Row>
                    <ScrollView
                        ref={verticalRef}
                        nestedScrollEnabled
                        scrollEventThrottle={50}
                        onScroll={handleScroll}
                        style={styles.rows}
                    >
                        <View style={{ height }}>
                            {nodes.flatMap((node) => node.feeders.map((feeder) => renderLink(feeder, node)))}
                            {nodes.map(renderNode)}
                        </View>
                    </ScrollView>
                </View>
            </ScrollView>
            {pathNodes.size > 0 ? (
                <FloatingButton icon="locate" label="Find my match" onPress={() => scrollToFocus({ animated: true })} />
            ) : null}
        </Column>
    );
};

const useStyles = createThemedStyles((colors) => ({
    headings: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
    heading: { width: NODE_WIDTH, padding: 6, borderRadius: 16, backgroundColor: getTint(colors.brand) },
    rows: { flexBasis: 0 },
}));
