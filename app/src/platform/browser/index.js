import { TextInput } from 'react-native';
import { watchConnectivity } from './connectivity';
import { DateInput } from './DateInput';
import { localNotifications } from './localNotifications';
import { MapProvider } from './map/MapProvider';
import { createUploadForm, shareFile, shareText } from './sharing';
import { SheetDialog } from './SheetDialog';
import { openSocket } from './socket';
import { tokenStore } from './tokenStore';

export const browserPlatform = {
    deviceName: 'Web browser',
    tokenStore,
    openSocket,
    watchConnectivity,
    localNotifications,
    createUploadForm,
    shareFile,
    shareText,
    DateInput,
    MapProvider,
    hasMapLibrary: true,
    SheetDialog,
    // BottomSheetTextInput throws on blur in browsers.
    SheetTextInput: TextInput,
};
