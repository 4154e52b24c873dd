import { Image } from 'expo-image';
import { useMemo } from 'react';
import { getAuthorizedSource } from '../../services/api';

/** An image at an API `path`, loaded with the session token. Without `label` it is decorative. */
export const RemoteImage = ({ path, label = '', ...props }) => {
    // expo-image downloads again in browsers whenever the source object's identity changes.
    const source = useMemo(() => getAuthorizedSource(path), [path]);
    return <Image source={source} recyclingKey={path} accessibilityLabel={label} contentFit="cover" {...props} />;
};
