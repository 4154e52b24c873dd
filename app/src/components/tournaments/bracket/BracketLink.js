import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { COLUMN_GAP } from './bracketGeometry';

const LINE_WIDTH = 2;

/** An elbow line of three views. Android draws an SVG into one bitmap, which a tall bracket would overflow. */
export const BracketLink = ({ ends: { fromX, fromY, toX, toY }, isHighlighted }) => {
    const styles = useStyles();
    const elbowX = toX - COLUMN_GAP / 2;
    const segments = [
        { left: fromX, top: fromY, width: elbowX - fromX, height: LINE_WIDTH },
        { left: elbowX, top: Math.min(fromY, toY), width: LINE_WIDTH, height: Math.abs(toY - fromY) + LINE_WIDTH },
        { left: elbowX, top: toY, width: toX - elbowX, height: LINE_WIDTH },
    ];
    return segments.map((segment, index) => (
        <View key={index} style={[styles.line, isHighlighted && styles.highlighted, segment]} />
    ));
};

const useStyles = createThemedStyles((colors) => ({
    line: { position: 'absolute', backgroundColor: colors.outline },
    highlighted: { zIndex: 1, backgroundColor: colors.brand },
}));
