import { Component } from 'react';
import { EmptyState } from './EmptyState';

/** Reports a rendering error and lets the member restart the screens. React requires a class for this. */
export class CrashBoundary extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    componentDidCatch(error) {
        this.props.crashReporter.reportError(error);
    }

    render() {
        if (!this.state.hasCrashed) {
            return this.props.children;
        }
        return (
            <EmptyState
                icon="bandage-outline"
                title="Something went wrong"
                message="Your chats and plans are safe."
                action={{ label: 'Carry on', onPress: () => this.setState({ hasCrashed: false }) }}
            />
        );
    }
}
