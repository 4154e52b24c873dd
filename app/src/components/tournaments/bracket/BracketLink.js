import { View } from 'react-native';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { COLUMN_GAP } from './bracketGeometry';

/** An elbow line of three views. Android draws an SVG into one bitmap, which a tall bracket would overflow. */
export const BracketLink = ({ ends: { fromX, fromY, toX, toY }, isHighlighted }) => {
    const styles = useStyles();
    const lineWidth = isHighlighted ? 2 : 1;
    const elbowX = toX - COLUMN_GAP / 2;
    const segments = [
        { left: fromX, top: fromY, width: elbowX - fromX, height: lineWidth },
        { left: elbowX, top: Math.min(fromY, toY), width: lineWidth, height: Math.abs(toY - fromY) + lineWidth },
        { left: elbowX, top: toY, width: toX - elbowX, height: lineWidth },
    ];
    return segments.map((segment, index) => (
        <View key={index} style={[styles.line, isHighlighted && styles.highlighted, segment]} />
    ));
};

const useStyles = createThemedStyles((colors) => ({
    line: { position: 'absolute', backgroundColor: colors.inactiveTrack },
    highlighted: { zIndex: 1, backgroundColor: colors.brand },
}));
