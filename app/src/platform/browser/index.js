import { TextInput } from 'react-native';
import { ChunkPreloader } from './ChunkPreloader';
import { watchConnectivity } from './connectivity';
import { DateInput } from './DateInput';
import { DeferredComponentsLoader } from './DeferredComponentsLoader';
import { HobbyFont, IconFont } from './iconFonts';
import { localNotifications } from './localNotifications';
import { MapProvider } from './map/MapProvider';
import { MessageInput } from './MessageInput';
import { outboxFileStore } from './outboxFileStore';
import { paymentPages } from './paymentPages';
import { createUploadForm, shareFile, shareText } from './sharing';
import { SheetDialog } from './SheetDialog';
import { openSocket } from './socket';
import { TabScene } from './TabScene';
import { tokenStore } from './tokenStore';

export const browserPlatform = {
    deviceName: 'Web browser',
    tokenStore,
    outboxFileStore,
    openSocket,
    watchConnectivity,
    localNotifications,
    createUploadForm,
    shareFile,
    shareText,
    paymentPages,
    DeferredComponentsLoader,
    ChunkPreloader,
    IconFont,
    HobbyFont,
    TabScene,
    DateInput,
    MessageInput,
    MapProvider,
    hasMapLibrary: true,
    SheetDialog,
    // BottomSheetTextInput throws on blur in browsers.
    SheetTextInput: TextInput,
};
