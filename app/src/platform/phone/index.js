import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { watchConnectivity } from './connectivity';
import { DateInput } from './DateInput';
import { DeferredComponentsLoader } from './DeferredComponentsLoader';
import { HobbyFont, IconFont } from './iconFonts';
import { localNotifications } from './localNotifications';
import { hasMapLibrary, MapProvider } from './map/MapProvider';
import { MessageInput } from './MessageInput';
import { outboxFileStore } from './outboxFileStore';
import { paymentPages } from './paymentPages';
import { createUploadForm, shareFile, shareText } from './sharing';
import { SheetDialog } from './SheetDialog';
import { openSocket } from './socket';
import { tokenStore } from './tokenStore';

export const phonePlatform = {
    deviceName: Platform.select({ ios: 'iPhone', android: 'Android phone' }),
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
    IconFont,
    HobbyFont,
    TabScene: Fragment,
    DateInput,
    MessageInput,
    MapProvider,
    hasMapLibrary,
    SheetDialog,
    SheetTextInput: BottomSheetTextInput,
};
