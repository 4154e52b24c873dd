import { usePlatform } from '../contexts/PlatformContext';

/**
 * Returns a component that renders the export `name` of deferredComponents.js, which keeps it out of the browser's
 * first load. Use it for every screen and slot entry that Welcome and Discover do not show.
 */
export function deferComponent(name) {
    return function DeferredComponent(props) {
        const { DeferredComponentsLoader } = usePlatform();
        const renderComponent = (components) => {
            const Component = components[name];
            return <Component {...props} />;
        };
        return <DeferredComponentsLoader>{renderComponent}</DeferredComponentsLoader>;
    };
}
