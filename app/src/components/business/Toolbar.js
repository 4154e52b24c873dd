import { StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { Column } from '../common/Column';

/** Holds a tab's search and filters above its list, where the keyboard cannot cover them. */
export const Toolbar = ({ children }) => <Column style={styles.toolbar}>{children}</Column>;

const styles = StyleSheet.create({
    toolbar: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
});
