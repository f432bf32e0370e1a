/** The photos in the phone's library, by URI. One with no size cannot be decoded. */
export const library = new Map<string, { width?: number; height?: number }>();
let nextChoice = [];

/** What the member chooses the next time that the picker opens. Otherwise they cancel. */
export function choosePhotos(...photos: { width?: number; height?: number; fileSize?: number }[]) {
  nextChoice = photos.map((photo) => {
    const uri = `file:///library/${library.size}.heic`;
    library.set(uri, photo);
    return { fileSize: 2_000_000, ...photo, uri };
  });
}

export const launchImageLibraryAsync = jest.fn(async ({ selectionLimit }) => {
  const assets = nextChoice.splice(0).slice(0, selectionLimit);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
});
