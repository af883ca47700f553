/** The file name in assets/fonts, which is also the `fontFamily` on both platforms. */
export type FontName = 'Geist-Regular' | 'Geist-Medium' | 'Geist-SemiBold' | 'GeistMono-Medium';

export interface FontFiles {
  readFont: (name: FontName) => Promise<Uint8Array>;
}
