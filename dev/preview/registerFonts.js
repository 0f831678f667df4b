import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import boldFontUrl from '../../assets/fonts/Figtree-Bold.ttf';
import regularFontUrl from '../../assets/fonts/Figtree-Regular.ttf';
import semiBoldFontUrl from '../../assets/fonts/Figtree-SemiBold.ttf';

export const ICON_FONT_FAMILY = 'MaterialDesignIcons';

const FONT_URLS = {
  'Figtree-Regular': regularFontUrl,
  'Figtree-SemiBold': semiBoldFontUrl,
  'Figtree-Bold': boldFontUrl,
  [ICON_FONT_FAMILY]: iconFontUrl,
};

/** Resolves once every font has loaded, so that the first layout uses the final metrics. */
export async function registerFonts() {
  const fontFaces = Object.entries(FONT_URLS).map(([family, url]) => new FontFace(family, `url(${url})`));
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
