// The package ships no type declarations.
declare module 'subset-font' {
  interface SubsetOptions {
    /** The OpenType layout features to keep. The default is all of them. */
    keepFeatures?: string[];
    noHinting?: boolean;
  }

  export default function subsetFont(
    font: Buffer,
    characters: string,
    options?: SubsetOptions,
  ): Promise<Buffer>;
}
