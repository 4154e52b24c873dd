import { Screen } from '../common/Screen';

/** The Screen of a home tab. It has no Back button. */
export const TabScreen = ({ leadingActions = [], ...props }) => <Screen leadingActions={leadingActions} {...props} />;
