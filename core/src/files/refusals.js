import { Refusal } from '../common/Refusal.js';

export const fileRefusals = {
    tooLarge: () => new Refusal(413, 'file_too_large', 'Files can be up to 10 MB.'),
    empty: () => new Refusal(422, 'file_empty', 'That file is empty.'),
    unreadableImage: () =>
        new Refusal(
            422,
            'unreadable_image',
            "We couldn't read that photo. Use a JPEG, PNG or WebP up to 64 megapixels.",
        ),
    unsupportedType: () =>
        new Refusal(422, 'unsupported_file', 'You can share photos, PDFs, office documents and text files.'),
    storageUnavailable: () =>
        new Refusal(503, 'storage_unavailable', "We couldn't save the file just now. Please try again later."),
};
